import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/base/Card";
import { Choices } from "@/components/base/Choices";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { LANGUAGE_CODES, LANGUAGES } from "@/locales";
import { useSettings } from "@/services/settings";

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings.language);
  const choices = [
    { value: null, title: t("more.systemLanguage") },
    ...LANGUAGE_CODES.map((code) => ({ value: code, title: LANGUAGES[code].name })),
  ];
  return (
    <Page title={t("more.language")}>
      <ScrollArea>
        <Card>
          <Choices
            label={t("more.language")}
            choices={choices}
            chosen={chosen}
            isDefault
            onChoose={(language) => useSettings.setState({ language })}
          />
        </Card>
      </ScrollArea>
    </Page>
  );
}
