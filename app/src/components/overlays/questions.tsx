import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { Button, ButtonRow } from '../common/Button';
import { Text } from '../common/Text';
import { Overlay, OverlayPanel } from './Overlay';

export interface Question {
  title: string;
  message: string;
  /** The button that says yes, named after what it does. */
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;

const Asking = createContext<Ask>(() => Promise.reject(new Error('OverlayHost is missing.')));

/** Asks in a two-button dialog, and resolves to true for yes. */
export function useAsk(): Ask {
  return useContext(Asking);
}

export function QuestionHost({ children }: PropsWithChildren): ReactNode {
  const [question, setQuestion] = useState<Question>();
  const resolve = useRef<(answer: boolean) => void>(undefined);

  const ask = useCallback<Ask>((next) => {
    // A double tap asks twice. Only the later question can be answered with yes.
    resolve.current?.(false);
    Keyboard.dismiss();
    setQuestion(next);
    return new Promise((settle) => (resolve.current = settle));
  }, []);

  function answer(yes: boolean) {
    setQuestion(undefined);
    resolve.current?.(yes);
  }

  return (
    <Asking value={ask}>
      {/* Inside this provider, so that a sheet can ask and its question lies above it. */}
      <Portal.Host>
        {children}
        {question && <QuestionDialog question={question} onAnswer={answer} />}
      </Portal.Host>
    </Asking>
  );
}

interface DialogProps {
  question: Question;
  onAnswer: (yes: boolean) => void;
}

function QuestionDialog({ question, onAnswer }: DialogProps): ReactNode {
  const styles = useStyles(stylesFor);
  const width = Math.min(useWindowDimensions().width * 0.9, 420);
  return (
    <Overlay>
      <Dialog
        visible
        dismissable={false}
        dismissableBackButton
        onDismiss={() => onAnswer(false)}
        style={[styles.dialog, { width }]}
      >
        <OverlayPanel role="alertdialog" label={question.title} style={styles.panel}>
          <ScrollView contentContainerStyle={styles.texts}>
            <Text variant="heading" role="heading">
              {question.title}
            </Text>
            <Text color="muted">{question.message}</Text>
          </ScrollView>
          <ButtonRow>
            <Button
              kind="outlined"
              label={question.cancel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              kind={question.destructive ? 'danger' : 'filled'}
              large={false}
              label={question.confirm}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </OverlayPanel>
      </Dialog>
    </Overlay>
  );
}

const stylesFor = ({ colors, radius, space }: Theme) =>
  StyleSheet.create({
    // On iOS, Paper gives flex and width to an outer view, and maximums to an inner one.
    dialog: {
      flexShrink: 1,
      maxHeight: '100%',
      alignSelf: 'center',
      marginHorizontal: 0,
      marginVertical: space.lg,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    panel: { gap: space.xl, padding: space.xl, marginTop: 0 },
    texts: { gap: space.sm },
  });
