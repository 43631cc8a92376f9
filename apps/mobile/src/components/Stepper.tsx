import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useLocale } from '../i18n';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Shows the value. */
  children: ReactNode;
}

export function Stepper({ label, value, min, max, onChange, children }: StepperProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row>
      <IconButton
        isOutlined
        icon={Minus}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Column fill>{children}</Column>
      <IconButton
        isOutlined
        icon={Plus}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
