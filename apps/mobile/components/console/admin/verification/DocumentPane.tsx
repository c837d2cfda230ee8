import { type QueuedDocument, routes } from '@sesafar/contract';
import { colors, radii, sizes, strokes } from '@sesafar/design-tokens';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FileView } from '@/components/account/files/FileViewer';
import { DetailPane } from '@/components/console/DetailPane';
import {
  Button,
  ChoiceChips,
  ConfirmButton,
  ConfirmDialog,
  Field,
  Notice,
  Row,
  TextField,
  useWide,
} from '@/components/ui';
import { useShortcuts } from '@/hooks/console/use-shortcuts';
import { useApiMutation } from '@/hooks/use-api';
import { DocumentFacts } from './DocumentFacts';
import { fileOf } from './queued-file';
import { stockReasons, useDecision } from './use-decision';

/** What the header, the facts, the reasons and the buttons need of the window's height. */
const AROUND_FILE = 8.5 * sizes.target;
const reasons = [...stockReasons, 'other'] as const;

interface DocumentPaneProps {
  document: QueuedDocument;
  next: QueuedDocument | undefined;
  onDecided: (id: string) => void;
}

/** The next file loads out of sight, and its key keeps it loaded when its turn comes. */
function Files({ document, next }: Omit<DocumentPaneProps, 'onDecided'>): ReactElement {
  const height = Math.max(sizes.heroWide, useWindowDimensions().height - AROUND_FILE);
  return (
    <View style={[styles.stage, { height: useWide() ? height : sizes.heroWide }]}>
      {(next ? [document, next] : [document]).map((each) => (
        <View key={each.id} aria-hidden={each === next} style={each === next ? styles.waiting : styles.shown}>
          <FileView file={fileOf(each)} />
        </View>
      ))}
    </View>
  );
}

export function DecidedPane({ document, onDecided }: DocumentPaneProps): ReactElement {
  const { t } = useTranslation('verification');
  const reopen = useApiMutation('reopenDocument');
  const { id, state, rejectReason } = document;
  const footer = (
    <Row>
      <ConfirmButton
        variant="outline"
        {...t('reopen', { returnObjects: true })}
        onConfirm={() => reopen.mutateAsync({ id, seenState: state }).then(() => onDecided(id))}
      />
    </Row>
  );
  return (
    <DetailPane footer={footer}>
      <Notice
        tone={state === 'rejected' ? 'wrong' : 'good'}
        title={t(`states.${state}`)}
        body={rejectReason ?? undefined}
      />
      <Files document={document} next={undefined} />
      <DocumentFacts document={document} />
    </DetailPane>
  );
}

export function DocumentPane({ document, next, onDecided }: DocumentPaneProps): ReactElement {
  const { t } = useTranslation('verification');
  const { draft, edit, seen, busy, warning, verify, verifyAnyway, reject } = useDecision(document, onDecided);
  const hasKeys = useShortcuts({
    v: verify,
    r: reject,
    ...Object.fromEntries(stockReasons.map((reason, index) => [index + 1, () => edit({ reason })])),
  });

  const scroller = useRef<ScrollView>(null);
  const needsReason = draft.lacksReason || draft.reason === 'other';
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [document.id]);
  useEffect(() => void (needsReason && scroller.current?.scrollToEnd({ animated: false })), [needsReason]);

  const footer = (
    <Row wrap gap="md">
      <Button grow variant="outline" label={t('reject')} busy={busy === 'reject'} onPress={reject} />
      <Button grow label={t('verify')} disabled={!seen} busy={busy === 'verify'} onPress={verify} />
    </Row>
  );
  return (
    <DetailPane footer={footer} hint={useWide() && hasKeys ? t('keys') : undefined} scrollRef={scroller}>
      {warning ? <Notice tone="wrong" body={warning} /> : null}
      <ConfirmDialog
        visible={draft.asked === true}
        title={t('anyway.title')}
        body={warning}
        confirmLabel={t('anyway.confirm')}
        onConfirm={verifyAnyway}
        onClose={() => edit({})}
      />
      <Files document={document} next={next} />
      <DocumentFacts key={document.id} document={document} draft={draft} edit={edit} />
      <Field label={t('reason')} error={draft.lacksReason ? t('reasonNeeded') : undefined}>
        <ChoiceChips
          label={t('reason')}
          options={reasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
          value={draft.reason}
          onChange={(reason) => edit({ reason })}
        />
      </Field>
      {draft.reason === 'other' && (
        <TextField
          autoFocus
          label={t('ownReason')}
          value={draft.typedReason}
          onChange={(typedReason) => edit({ typedReason })}
          maxLength={routes.rejectDocument.input.shape.rejectReason.maxLength ?? undefined}
        />
      )}
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', borderWidth: strokes.hairline, borderColor: colors.rule, borderRadius: radii.control },
  shown: { flex: 1 },
  waiting: { display: 'none' },
});
