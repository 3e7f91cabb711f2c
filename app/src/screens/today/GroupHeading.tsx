import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components';
import { useStyles, type Theme } from '../../theme';

interface Props {
  title: string;
  progress?: string;
  withTakeOver?: boolean;
}

export function GroupHeading({ title, progress, withTakeOver }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {progress && (
          <Text variant="secondary" color="muted">
            {progress}
          </Text>
        )}
      </View>
      {withTakeOver && (
        <Button
          kind="plain"
          icon={ArrowLeftRight}
          label={t('today.takeOver')}
          onPress={() => navigation.navigate('TakeOver')}
          style={styles.takeOver}
        />
      )}
    </View>
  );
}

const stylesFor = ({ space, target }: Theme) =>
  StyleSheet.create({
    heading: {
      minHeight: target.min,
      marginBottom: -space.xs,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
    },
    texts: {
      flexGrow: 1,
      flexBasis: 140,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: space.sm,
    },
    takeOver: { marginRight: -space.sm },
  });
