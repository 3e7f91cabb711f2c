import {
  explainOmission,
  OMISSION_REASONS,
  setService,
  type Omission,
} from '@social-care-shift/core';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import { Fragment, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, CardHeading, Choice, Text } from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { useStyles, type Theme } from '../../theme';
import { ChecklistRow } from './ChecklistRow';
import { describeOmission, type ChecklistLine } from './services.view';

interface Props {
  assignment: CarerAssignment;
  lines: ChecklistLine[];
}

/** The planned services that End left out, so that a forgotten tick is seen before signing. */
export function OmissionsCard({ assignment, lines }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const { record } = useRecording();
  const { omitted = [], status } = assignment.record;
  const editable = status === 'ended';

  function renderOmission(omission: Omission) {
    const { code, reason } = omission;
    const line = lines.find(({ item }) => item.code === code);
    if (!line) return null;
    return (
      <Fragment key={code}>
        <Divider bold />
        <ChecklistRow
          line={editable ? line : { ...line, detail: describeOmission(omission) }}
          editable={editable}
          onSet={(quantity) => record(setService(assignment.id, line.item, quantity))}
        />
        {editable && (
          <View
            role="radiogroup"
            aria-label={t('outcome.omitted.why', { label: line.item.label })}
            style={[styles.spaced, styles.reasons]}
          >
            {OMISSION_REASONS.map((each) => (
              <View key={each} style={styles.reason}>
                <Choice
                  label={t(`outcome.omitted.reason.${each}`)}
                  chosen={each === reason}
                  onPress={() =>
                    record(explainOmission(assignment.id, code, each === reason ? undefined : each))
                  }
                />
              </View>
            ))}
          </View>
        )}
      </Fragment>
    );
  }

  return (
    <Card rows highlighted={editable}>
      <CardHeading icon={ClipboardX} title={t('outcome.omitted.title')} />
      {editable && (
        <Text variant="secondary" color="muted" style={styles.spaced}>
          {t('outcome.omitted.hint')}
        </Text>
      )}
      {omitted.map(renderOmission)}
    </Card>
  );
}

const stylesFor = ({ space }: Theme) =>
  StyleSheet.create({
    spaced: { paddingBottom: space.md },
    reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    // Not sized by its label, or choosing one would move the others.
    reason: { flexGrow: 1, flexBasis: 120 * PixelRatio.getFontScale(), minWidth: '40%' },
  });
