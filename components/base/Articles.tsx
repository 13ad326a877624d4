import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface Props {
  /** A body has one paragraph a line. */
  readonly articles: Readonly<Record<string, { readonly title: string; readonly body: string }>>;
}

export function Articles({ articles }: Props): ReactNode {
  return Object.values(articles).map(({ title, body }) => (
    <Card key={title}>
      <AppText type="heading" role="heading">
        {title}
      </AppText>
      {body.split("\n").map((paragraph) => (
        <AppText key={paragraph} colour="supporting">
          {paragraph}
        </AppText>
      ))}
    </Card>
  ));
}
