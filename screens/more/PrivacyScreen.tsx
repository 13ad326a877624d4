import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Articles } from "@/components/base/Articles";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("more.privacy")}>
      <ScrollArea isDefault>
        <Articles articles={t("privacy", { returnObjects: true })} />
      </ScrollArea>
    </Page>
  );
}
