import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Articles } from "@/components/Articles";
import { Page } from "@/components/Page";
import { ScrollArea } from "@/components/ScrollArea";

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("more.privacy")}>
      <ScrollArea>
        <Articles articles={t("privacy", { returnObjects: true })} />
      </ScrollArea>
    </Page>
  );
}
