import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { layout } from '@/components/layout';
import {
  LIMIT_LEVELS,
  LIMIT_RANGES,
  type LimitErrors,
  type LimitKind,
  type LimitLevel,
  type LimitsDraft,
} from '@/domain/limitsDraft';
import { getUnitSymbol } from '@/domain/units';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useUnits } from '@/hooks/usePreferences';
import { SIZES, SPACING, usePalette } from '@/theme';

import { LimitField } from './LimitField';
import { LIMIT_TEXTS } from './limitText';

interface LimitCardProps {
  kind: LimitKind;
  draft: LimitsDraft;
  errors: LimitErrors;
  onChange: (draft: LimitsDraft) => void;
}

export function LimitCard({ kind, draft, errors, onChange }: LimitCardProps): ReactElement {
  const { name, icon: Icon, qualifier, note } = LIMIT_TEXTS[kind];
  const unitSymbol = getUnitSymbol(LIMIT_RANGES[kind].quantity, useUnits());
  const hasTwoErrors = LIMIT_LEVELS.every((level) => errors[`${kind}${level}`]);
  const isCompact = useIsCompact();

  const renderField = (level: LimitLevel): ReactElement => (
    <LimitField
      key={level}
      draft={draft}
      kind={kind}
      level={level}
      hasError={`${kind}${level}` in errors}
      onChange={onChange}
    />
  );

  const renderError = (level: LimitLevel): ReactElement | null => {
    const message = errors[`${kind}${level}`];
    return message ? (
      <FieldError key={level} message={hasTwoErrors ? `${level}: ${message}` : message} />
    ) : null;
  };

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Icon size={SIZES.icon} color={usePalette().secondaryText} />
        <AppText role="heading" variant="bodyStrong" style={layout.fill}>
          {name}, {qualifier ? `${qualifier} ${unitSymbol}` : unitSymbol}
        </AppText>
      </View>
      {isCompact ? (
        // Each error follows its own field, where the keyboard does not cover it.
        LIMIT_LEVELS.map((level) => (
          <Fragment key={level}>
            <View style={styles.fields}>{renderField(level)}</View>
            {renderError(level)}
          </Fragment>
        ))
      ) : (
        <>
          <View style={styles.fields}>{LIMIT_LEVELS.map(renderField)}</View>
          {LIMIT_LEVELS.map(renderError)}
        </>
      )}
      {note !== undefined && (
        <AppText variant="detail" isSecondary>
          {note}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
