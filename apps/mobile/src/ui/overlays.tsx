import { createContext, type ReactNode, use, useEffect, useId, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ConfirmDialog, type Question } from './confirm-dialog';
import { Toast, type ToastOptions } from './toast';

interface Controls {
  toast: (message: string, options?: ToastOptions) => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Returns the outlet's removal. */
  addOutlet: (id: string) => () => void;
}

const ControlsContext = createContext<Controls | null>(null);
const ShownContext = createContext<{ outlet?: string; content?: ReactNode }>({});

const TOAST_MS = 3000;
const TOAST_WITH_OFFER_MS = 7000;

/** Holds the app's one toast and one open question. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const [asked, setAsked] = useState<{ question: Question; answer: (yes: boolean) => void }[]>([]);
  const [outlets, setOutlets] = useState<string[]>([]);

  const controls = useMemo<Controls>(
    () => ({
      toast: (message, options) => setToast({ message, ...options }),
      confirm: (question) =>
        new Promise((answer) => setAsked((waiting) => [...waiting, { question, answer }])),
      addOutlet: (id) => {
        setOutlets((ids) => [...ids, id]);
        return () => setOutlets((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const stay = toast.undo || toast.action ? TOAST_WITH_OFFER_MS : TOAST_MS;
    const timer = setTimeout(() => setToast(undefined), stay);
    return () => clearTimeout(timer);
  }, [toast]);

  const [open] = asked;
  const content = (
    <>
      {toast && <Toast {...toast} onDismiss={() => setToast(undefined)} />}
      {open && (
        <ConfirmDialog
          {...open.question}
          onAnswer={(yes) => {
            setAsked((waiting) => waiting.filter((other) => other !== open));
            open.answer(yes);
          }}
        />
      )}
    </>
  );

  return (
    <ControlsContext value={controls}>
      <ShownContext value={{ outlet: outlets.at(-1), content }}>{children}</ShownContext>
      {outlets.length === 0 && content}
    </ControlsContext>
  );
}

/**
 * A native modal covers everything outside it, and iOS presents a second one only from inside the
 * first. So each sheet has an outlet, and the topmost shows the toast and the question.
 */
export function OverlayOutlet(): ReactNode {
  const id = useId();
  const { addOutlet } = useControls();
  const { outlet, content } = use(ShownContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return outlet === id ? content : null;
}

function useControls(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('Toasts, questions and sheets need <Overlays> above them.');
  return controls;
}

export function useToast(): Controls['toast'] {
  return useControls().toast;
}

/** Resolves to whether the user agreed. */
export function useConfirm(): Controls['confirm'] {
  return useControls().confirm;
}
