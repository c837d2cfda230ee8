import type { DocumentProblem } from '@sesafar/contract';
import { PASSPORT_VALID_MONTHS } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadSheet } from '@/components/documents/UploadSheet';
import { Notice } from '@/components/ui';
import { formatDate } from '@/lib/dates';

function Problem({ problem, onMend }: { problem: DocumentProblem; onMend?: () => void }): ReactElement {
  const { t } = useTranslation('checkout', { keyPrefix: 'problems' });
  const { t: documentName } = useTranslation('catalog', { keyPrefix: 'documents' });
  const { type, reason, travellerName: name, validUntil = '' } = problem;
  if (!type || reason === 'not_ready')
    return <Notice tone="wrong" title={t('notReady')} body={t('notReadyBody', { name })} />;

  const document = documentName(type);
  const words = {
    missing: { title: t(`missing.${type}`), body: t('missingBody', { name }) },
    rejected: { title: t('rejected', { document }), body: t('rejectedBody', { name }) },
    expires_too_soon: {
      title: t('expires'),
      body: t('expiresBody', { name, date: formatDate(validUntil), months: PASSPORT_VALID_MONTHS }),
    },
  };
  const label = t(reason === 'missing' ? 'upload' : 'replace');
  return (
    <Notice
      tone="wrong"
      {...words[reason]}
      action={onMend && { label, accessibilityLabel: t('mend', { action: label, document, name }), onPress: onMend }}
    />
  );
}

/** Each document that stands in the way, with the button that mends it on the spot. */
export function DocumentProblems({
  problems,
  readOnly,
}: {
  problems: readonly DocumentProblem[];
  readOnly?: boolean;
}): ReactElement {
  const [mending, setMending] = useState<DocumentProblem>();
  return (
    <>
      {problems.map((problem) => (
        <Problem
          key={`${problem.travellerId} ${problem.type}`}
          problem={problem}
          onMend={readOnly ? undefined : () => setMending(problem)}
        />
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
