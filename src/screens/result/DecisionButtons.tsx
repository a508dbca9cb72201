import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Columns, Touchable, Typography } from '../../components';
import { useIsTextLarge } from '../../hooks';
import { OUTCOME_COLORS, RADIUS, SIZES, SPACING } from '../../themes';
import type { Decision, Outcome } from '../../types';

const BUTTONS = [
  { decision: 'denied', labelKey: 'result.deny', Icon: X },
  { decision: 'allowed', labelKey: 'result.allow', Icon: Check },
] as const;

interface DecisionButtonsProps {
  outcome: Outcome;
  isLocked: boolean;
  onDecide: (decision: Decision) => void;
}

export function DecisionButtons({
  outcome,
  isLocked,
  onDecide,
}: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { background, foreground } = OUTCOME_COLORS[outcome];
  const isTextLarge = useIsTextLarge();
  const suggestedDecision = outcome === 'pass' ? 'allowed' : 'denied';
  return (
    <Columns>
      {BUTTONS.map(({ decision, labelKey, Icon }) => {
        const isFilled = decision === suggestedDecision;
        const color = isFilled ? background : foreground;
        return (
          <Touchable
            key={decision}
            label={t(labelKey)}
            disabled={isLocked}
            onPress={() => onDecide(decision)}
            style={[
              styles.button,
              {
                borderColor: foreground,
                backgroundColor: isFilled ? foreground : background,
              },
            ]}
          >
            {!isTextLarge && <Icon size={22} strokeWidth={2.5} color={color} />}
            <Typography variant="button" color={color}>
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.resultButton,
    paddingHorizontal: SPACING.tiny,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
