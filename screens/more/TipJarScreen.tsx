import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Choices } from "@/components/base/Choices";
import { HeartIcon, RotateCwIcon } from "@/components/base/icons";
import { Notice } from "@/components/base/Notice";
import { Page } from "@/components/base/Page";
import { ScrollArea } from "@/components/base/ScrollArea";
import { Summary } from "@/components/base/Summary";
import { usePalette } from "@/hooks/usePalette";
import { tipStore } from "@/services/platform/tipStore";
import type { TipProduct } from "@/services/platform/types";
import { leaveTip, loadTipProducts } from "@/services/tips";

export function TipJarScreen(): ReactNode {
  const { t } = useTranslation();
  const { brand } = usePalette();
  // Null while loading; empty when the store cannot be reached.
  const [products, setProducts] = useState<readonly TipProduct[] | null>(null);
  const [chosenId, setChosenId] = useState<string>();
  const [isPaying, setIsPaying] = useState(false);
  const isLoading = products === null;
  useEffect(() => {
    if (isLoading) void loadTipProducts().then(setProducts);
  }, [isLoading]);

  const productId = chosenId ?? products?.[0]?.productId ?? "";
  const pay = async (): Promise<void> => {
    setIsPaying(true);
    await leaveTip(productId);
    setIsPaying(false);
  };
  return (
    <Page
      title={t("more.tips")}
      actions={
        <Button
          icon={HeartIcon}
          label={t("tips.purchase")}
          disabled={productId === "" || isPaying}
          onPress={pay}
        />
      }
    >
      <ScrollArea>
        <Summary icon={HeartIcon} tone="brand" title={t("tips.purchase")} hint={t("tips.intro")} />
        {products && products.length > 0 && (
          <Card>
            <Choices
              label={t("more.tips")}
              choices={products.map((product) => ({
                value: product.productId,
                title: product.title,
                hint: product.price,
              }))}
              chosen={productId}
              onChoose={setChosenId}
            />
          </Card>
        )}
        {(isLoading || isPaying) && (
          <ActivityIndicator aria-label={t("tips.loading")} size="large" color={brand} />
        )}
        {products?.length === 0 && <Notice tone="warning" text={t("tips.offline")} />}
        {products?.length === 0 && tipStore && (
          <Button
            look="outline"
            icon={RotateCwIcon}
            label={t("common.retry")}
            onPress={() => setProducts(null)}
          />
        )}
        {!tipStore && <Notice text={t("tips.noStore")} />}
      </ScrollArea>
    </Page>
  );
}
