import { use, useRef, type ComponentRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { KeyboardVisibilityContext } from '@/contexts/keyboard-visibility-context';
import { useCheckoutViewModel } from '../../use-checkout-view-model';
import { EmptyCheckout } from '../EmptyCheckout';
import { HeroCard } from '../HeroCard';
import { PaymentForm } from '../PaymentForm';
import { PendingPaymentCard } from '../PendingPaymentCard';
import { StatusCard } from '../StatusCard';

export function Checkout(): ReactElement {
  const {
    form,
    isLoadingPrices,
    hasPriceError,
    pendingPurchase,
    statusMessage,
    runningAction,
    isReceiptCodeOffered,
    handlePay,
    handleRestore,
    handleEnterReceiptCode,
    handleReloadPrices,
  } = useCheckoutViewModel();
  const isKeyboardVisible = use(KeyboardVisibilityContext);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isPaying = runningAction === 'pay' || pendingPurchase !== undefined;

  /** On a small screen, the account field and the status are below the visible area. */
  function scrollToFeedback(): void {
    if (isKeyboardVisible || pendingPurchase || statusMessage || form?.accountError)
      scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={scrollToFeedback}
        onContentSizeChange={scrollToFeedback}
      >
        {form ? (
          <>
            <HeroCard icon="sparkles" iconColor="gold" title={form.price} subtitle="Pay once. No more ads." />
            {hasPriceError && !isPaying && (
              <Notice
                icon="cloud-offline-outline"
                color="warning"
                message="Couldn’t load every way to pay."
                action={{ title: 'Retry', onPress: handleReloadPrices }}
              />
            )}
            <PaymentForm
              form={form}
              arePricesLoaded={!isLoadingPrices && !hasPriceError}
              isLocked={isPaying}
            />
          </>
        ) : (
          <EmptyCheckout isLoading={isLoadingPrices} hasError={hasPriceError} onRetry={handleReloadPrices} />
        )}
        {pendingPurchase && <PendingPaymentCard purchase={pendingPurchase} />}
        {statusMessage && !isKeyboardVisible && (
          <StatusCard message={statusMessage}>
            {isReceiptCodeOffered && (
              <Button
                title="Enter receipt code"
                icon="receipt-outline"
                variant="secondary"
                className="mt-1"
                onPress={handleEnterReceiptCode}
              />
            )}
          </StatusCard>
        )}
      </ScreenScrollView>
      <View className="gap-1 px-5 py-2">
        {form && (
          <Button
            title={`Pay ${form.price}`}
            isLoading={runningAction === 'pay'}
            disabled={isPaying || runningAction === 'restore'}
            onPress={handlePay}
          />
        )}
        {!isKeyboardVisible && (
          <Button
            title="Restore"
            variant="text"
            isLoading={runningAction === 'restore'}
            disabled={isPaying}
            onPress={handleRestore}
          />
        )}
      </View>
    </>
  );
}
