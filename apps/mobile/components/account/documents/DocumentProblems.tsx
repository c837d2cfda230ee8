import type { DocumentProblem } from '@sesafar/contract';
import { colors } from '@sesafar/design-tokens';
import { PASSPORT_VALID_MONTHS } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Divider, IconText, ListRow } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { useUploadQueue } from '@/stores/upload-queue';
import { DocumentTag } from './DocumentRow';
import { UploadSheet } from './UploadSheet';

function ProblemRow({ problem, onMend }: { problem: DocumentProblem; onMend?: () => void }): ReactElement {
  const { t } = useTranslation('checkout', { keyPrefix: 'problems' });
  const { t: documentName } = useTranslation('catalog', { keyPrefix: 'documents' });
  const { type, reason, travellerName: name, validUntil = '' } = problem;
  const queued = useUploadQueue(({ uploads }) =>
    uploads.some((each) => each.traveller.id === problem.travellerId && each.type === type && !each.refusal),
  );
  if (!type || reason === 'not_ready') return <ListRow title={t('notReady')} subtitle={t('notReadyBody')} />;

  const document = documentName(type);
  const words = {
    missing: { title: t(`missing.${type}`) },
    rejected: { title: t('rejected', { document }) },
    expires_too_soon:
      type === 'passport'
        ? {
            title: t('expires'),
            subtitle: t('expiresBody', { date: formatDate(validUntil), months: PASSPORT_VALID_MONTHS }),
          }
        : { title: t('lapses', { document }), subtitle: t('lapsesBody', { date: formatDate(validUntil) }) },
    same_number: { title: t('sameNumber'), subtitle: t('sameNumberBody') },
  };
  if (queued) return <ListRow {...words[reason]} trailing={<DocumentTag state="queued" />} />;
  const label = t(reason === 'missing' ? 'upload' : 'replace');
  return (
    <ListRow
      {...words[reason]}
      action={
        onMend && (
          <Button
            small
            label={label}
            accessibilityLabel={t('mend', { action: label, document, name })}
            onPress={onMend}
          />
        )
      }
    />
  );
}

interface DocumentProblemsProps {
  problems: readonly DocumentProblem[];
  readOnly?: boolean;
}

/** A box for each traveller whose documents stand in the way, with the buttons that mend them on the spot. */
export function DocumentProblems({ problems, readOnly }: DocumentProblemsProps): ReactElement {
  const [mending, setMending] = useState<DocumentProblem>();
  const travellers = new Map(problems.map(({ travellerId, travellerName }) => [travellerId, travellerName]));
  return (
    <>
      {[...travellers].map(([id, name]) => (
        <Card key={id} role="alert" variant="outlined" padding="none" gap="none" style={styles.box}>
          <Column ground="wrongGround" paddingX="md" paddingY="sm">
            <IconText icon="alert-circle" variant="label" tone="wrong">
              {name}
            </IconText>
          </Column>
          {problems
            .filter(({ travellerId }) => travellerId === id)
            .map((problem, index) => (
              <Column key={problem.type ?? problem.reason} gap="none" paddingX="md">
                {index > 0 && <Divider />}
                <ProblemRow problem={problem} onMend={readOnly ? undefined : () => setMending(problem)} />
              </Column>
            ))}
        </Card>
      ))}
      {mending?.type && (
        <UploadSheet
          traveller={{ id: mending.travellerId, name: mending.travellerName }}
          type={mending.type}
          onClose={() => setMending(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { borderColor: colors.wrong } });
