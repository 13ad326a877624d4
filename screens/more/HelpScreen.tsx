import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Articles } from "@/components/base/Articles";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { ShortcutList } from "@/components/keyboard/ShortcutList";
import { useKeyboard } from "@/services/keyboard/state";
import type { ScreenProps } from "@/services/ui/navigation";

export function HelpScreen({ route }: ScreenProps<"Help">): ReactNode {
  const { t } = useTranslation();
  const shortcuts = useKeyboard((state) => state.isTablet) && <ShortcutList />;
  const { atShortcuts } = route.params;
  return (
    <Page title={t("more.help")}>
      <ScrollArea isDefault>
        {atShortcuts && shortcuts}
        <Articles articles={t("help", { returnObjects: true })} />
        {!atShortcuts && shortcuts}
      </ScrollArea>
    </Page>
  );
}
