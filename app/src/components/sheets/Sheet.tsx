import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

import type { Action } from '@/components/buttons/Tappable';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { layout, motion } from '@/lib/theme';
import { hideToast } from '@/services/toasts';

import { DiscardPrompt } from './DiscardPrompt';
import { ClosingBackdrop, FixedBackdrop, SheetBackground, SheetGrip } from './SheetChrome';
import { SheetDialog } from './SheetDialog';
import { SheetHeader } from './SheetHeader';
import { useDialogFocus } from './useDialogFocus';
import { useDismissKey } from './useDismissKey';
import { useIsTopSheet, useSheetStack } from './useSheetStack';

const FULL_HEIGHT = ['100%'];
const ANIMATION = { duration: motion.sheetMs };

export const InSheetContext = createContext(false);

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  /** The round tick button. */
  confirm?: Action;
  /** Fills the screen, for content with a `SheetList`. Otherwise the sheet fits its content, and scrolls. */
  isTall?: boolean;
  /** Closing asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}>;

/** Open for as long as it is rendered. It steps aside while another screen covers its own. */
export function Sheet(props: Props): ReactNode {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  confirm,
  isTall,
  hasUnsavedInput,
  onClose,
  children,
}: Props): ReactNode {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const { top } = useScreenEdges();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const [isAsking, setIsAsking] = useState(false);

  const handleClose = (): void => (hasUnsavedInput ? setIsAsking(true) : onClose());
  const id = useSheetStack();
  useDismissKey(useIsTopSheet(id), handleClose);
  const focusDialog = useDialogFocus();

  useEffect(() => {
    // Either would cover the sheet's lowest controls.
    Keyboard.dismiss();
    hideToast();
    modal.current?.present();
  }, []);

  // A sheet is drawn outside the navigator, so its screen's contexts are carried over.
  const dialog = (
    <SheetDialog
      sheetId={id}
      title={title}
      isTall={isTall}
      onAppear={focusDialog}
      onClose={handleClose}
    >
      <SheetHeader title={title} subtitle={subtitle} confirm={confirm} onClose={handleClose} />
      {isAsking && <DiscardPrompt onKeep={() => setIsAsking(false)} onDiscard={onClose} />}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <InSheetContext value>{children}</InSheetContext>
        </NavigationRouteContext>
      </NavigationContext>
    </SheetDialog>
  );

  return (
    <BottomSheetModal
      ref={modal}
      // By default the whole sheet is announced as one slider, which hides what is in it.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + layout.gap}
      snapPoints={isTall ? FULL_HEIGHT : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={!hasUnsavedInput}
      // In a browser, that gesture would take touches from the content's own scrolling.
      enableContentPanningGesture={Platform.OS !== 'web'}
      // Room to stretch hangs below the window, where a browser can scroll to it and stay.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      style={{ marginHorizontal: Math.max(0, (width - layout.columnWidth) / 2) }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
      backdropComponent={hasUnsavedInput ? FixedBackdrop : ClosingBackdrop}
      // It also fires for a sheet that has left the tree, by when its owner may be showing another.
      onDismiss={() => modal.current && onClose()}
    >
      {isTall ? (
        dialog
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{dialog}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}
