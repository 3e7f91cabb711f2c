import { yupResolver } from '@hookform/resolvers/yup';
import { parseQuantity, quantityViolation, type ServiceCatalogItem } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Button, FormField, Sheet } from '../../components';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';

interface Props {
  item: ServiceCatalogItem;
  minutes: number;
  /** Resolves to whether the minutes were taken. */
  onSave: (minutes: number) => Promise<boolean>;
  onClose: () => void;
}

export function MinutesSheet({ item, minutes, onSave, onClose }: Props): ReactNode {
  const outOfRange = t('assignment.minutes.outOfRange', { max: formatQuantity(item.maxQuantity) });
  const schema = object({
    minutes: string()
      .defined()
      .test((text, { createError }) => {
        const quantity = parseQuantity(text);
        if (Number.isNaN(quantity)) {
          return createError({ message: t('assignment.minutes.notNumber') });
        }
        return quantityViolation(item, quantity) ? createError({ message: outOfRange }) : true;
      }),
  });
  const form = useForm({
    defaultValues: { minutes: formatQuantity(minutes) },
    resolver: yupResolver(schema),
  });

  const save = form.handleSubmit(async (values) => {
    if (await onSave(parseQuantity(values.minutes))) onClose();
  });

  return (
    <Sheet
      title={item.label}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="minutes"
        label={t('assignment.minutes.label')}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
    </Sheet>
  );
}
