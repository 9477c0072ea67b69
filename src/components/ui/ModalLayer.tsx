// A layer above the screen that holds the focus, for as long as it is mounted.

import { createContext, use, useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { useFeedback } from '@/store/feedback.store';
import { ToastHost } from './ToastHost';

const Depth = createContext(0);

const countModal = (change: number) =>
  useFeedback.setState(({ modalCount }) => ({ modalCount: modalCount + change }));

export function ModalLayer({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const depth = use(Depth) + 1;
  const underQuestion = useFeedback(state => state.question !== null);
  useEffect(() => {
    countModal(1);
    return () => countModal(-1);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={underQuestion}
      onRequestClose={onClose}
    >
      <Depth value={depth}>{children}</Depth>
      <ToastHost depth={depth} />
    </Modal>
  );
}
