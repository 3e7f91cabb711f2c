import { useNavigation } from '@react-navigation/native';
import type { SignerRole, Signing } from '@social-care-shift/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TextScaleLimit } from '../../components';
import { useLeaveGuard } from '../../components/forms/useLeaveGuard';
import { useRecording } from '../../components/recording/useRecording';
import { useAssignment } from '../../hooks/usePlan';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { PINNED_TEXT_SCALE, useStyles, type Theme } from '../../theme';
import type { ScreenProps } from '../routes';
import { svgOf, type Ink } from './ink';
import { NoSignatureSheet } from './NoSignatureSheet';
import { OtherSignerSheet } from './OtherSignerSheet';
import { PadActions } from './PadActions';
import { PenArea, type PadHandle } from './PenArea';
import { signingSummary, type SigningSummary } from './signature.view';
import { SignaturePad } from './SignaturePad';
import { SignerPanel } from './SignerPanel';
import { useSignerForm } from './useSignerForm';

/** As a share of the screen's height. */
const PORTRAIT_PAD_HEIGHT = 0.32;
const ROOMY_WIDTH = 760;

type Outcome = Pick<Signing, 'status' | 'strokesSvg'>;

export function SignatureScreen({ route, navigation }: ScreenProps<'Signature'>): ReactNode {
  const assignment = useAssignment(route.params.assignmentId, route.params.date);
  // The office has withdrawn it meanwhile, which the screen beneath explains.
  useEffect(() => {
    if (!assignment) navigation.goBack();
  }, [assignment, navigation]);
  if (!assignment) return null;

  // Only what the desk shows, so that Confirm does not draw it once more on its way out.
  const { id, clientName } = assignment;
  const { actualStart, actualEnd, services } = assignment.record;
  const summary = signingSummary({ clientName, record: { actualStart, actualEnd, services } });
  return <SigningDesk id={id} summary={summary} />;
}

function SigningDesk({ id, summary }: { id: string; summary: SigningSummary }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  const { width, height, fontScale } = useWindowDimensions();
  const { recorder } = useSession();
  const { report } = useRecording();
  const form = useSignerForm(summary.clientName);
  const [ink, setInk] = useState<Ink>();
  const [isGivingReason, setGivingReason] = useState(false);
  const [inDoubt, setInDoubt] = useState<Outcome>();
  const pad = useRef<PadHandle>(null);
  const leave = useLeaveGuard(ink !== undefined, {
    title: t('signature.discard.title'),
    message: t('signature.discard.message'),
    confirm: t('signature.discard.confirm'),
    cancel: t('signature.discard.cancel'),
    destructive: true,
  });

  async function file(outcome: Outcome, signerRole: SignerRole) {
    if (await report(recorder.sign(id, { ...form.signer, ...outcome, signerRole }))) leave();
  }

  function sign(outcome: Outcome) {
    if (!form.isDoubtful) return file(outcome, form.signer.signerRole);
    Keyboard.dismiss();
    setGivingReason(false);
    setInDoubt(outcome);
  }

  function askForReason() {
    // A sheet only makes room for a keyboard that opens after it.
    Keyboard.dismiss();
    setGivingReason(true);
  }

  const isLandscape = width > height;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TextScaleLimit value={PINNED_TEXT_SCALE}>
        <PenArea pad={pad}>
          <SafeAreaView style={[styles.desk, isLandscape && styles.sideBySide]}>
            <View style={[styles.part, isLandscape ? styles.left : styles.top]}>
              <SignerPanel summary={summary} form={form} onClose={navigation.goBack} />
            </View>
            <View style={[styles.part, isLandscape ? styles.right : styles.bottom]}>
              <View
                style={[styles.pad, !isLandscape && { flexBasis: height * PORTRAIT_PAD_HEIGHT }]}
              >
                <SignaturePad ref={pad} ink={ink} setInk={setInk} />
              </View>
              <PadActions
                compact={width < ROOMY_WIDTH * Math.min(fontScale, PINNED_TEXT_SCALE)}
                canConfirm={ink !== undefined && form.isComplete}
                onClear={() => setInk(undefined)}
                onNoSignature={askForReason}
                onConfirm={() => ink && sign({ status: 'signed', strokesSvg: svgOf(ink) })}
              />
            </View>
          </SafeAreaView>
        </PenArea>
      </TextScaleLimit>
      {isGivingReason && (
        <NoSignatureSheet
          onConfirm={(status) => sign({ status })}
          onClose={() => setGivingReason(false)}
        />
      )}
      {inDoubt && (
        <OtherSignerSheet
          signerName={form.signer.signerName.trim()}
          clientName={summary.clientName}
          onChoose={(role) => file(inDoubt, role)}
          onClose={() => setInDoubt(undefined)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const stylesFor = ({ colors, space }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    desk: { flex: 1, gap: space.md, padding: space.md },
    sideBySide: { flexDirection: 'row' },
    part: { gap: space.sm },
    left: { width: '35%', minWidth: 236 },
    right: { flex: 1 },
    top: { flexGrow: 1, flexShrink: 1, flexBasis: 330, minHeight: 140 },
    bottom: { flexShrink: 1 },
    pad: { flexGrow: 1, flexShrink: 1 },
  });
