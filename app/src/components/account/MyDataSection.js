import { useState } from 'react';
import { myDataWords as words } from '../../constants/accountWords';
import { useDataDownload } from '../../hooks/useMyData';
import Row from '../common/Row';
import Section from '../common/Section';
import DeleteAccountSheet from './DeleteAccountSheet';

export default function MyDataSection() {
  const { mutate: download, isPending } = useDataDownload();
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <Section flush title={words.title}>
      <Row
        icon="download-outline"
        label={words.download}
        hint={words.downloadHint}
        right={null}
        disabled={isPending}
        onPress={() => download()}
      />
      <Row
        icon="trash-outline"
        tone="error"
        label={words.delete}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting ? <DeleteAccountSheet onClose={() => setIsDeleting(false)} /> : null}
    </Section>
  );
}
