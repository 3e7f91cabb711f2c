import type { Signature } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { t } from '../../i18n';
import { useStyles, type Theme } from '../../theme';
import { PAPER } from './ink';

/** The signature as the office gets it. */
export function SignedStrokes({ signature }: { signature: Signature }): ReactNode {
  const styles = useStyles(stylesFor);
  const { strokesSvg, signerName: name } = signature;
  if (!strokesSvg) return null;
  return (
    <View accessible role="img" aria-label={t('signature.strokes', { name })} style={styles.paper}>
      <SvgXml xml={strokesSvg} width="100%" height="100%" />
    </View>
  );
}

const stylesFor = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    paper: {
      height: 140,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.button,
      backgroundColor: PAPER.ground,
    },
  });
