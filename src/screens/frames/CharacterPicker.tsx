import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import type { Character } from '../../services/characters';

interface Props {
  cast: readonly Character[];
  openId: string;
  onPick: (id: string) => void;
  onClose: () => void;
}

/** The whole cast at a glance, as on a select screen. */
export function CharacterPicker({ cast, openId, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('frames.chooseCharacter')} onClose={onClose}>
      <ChipChoice
        wrap
        options={cast.map(({ id, name }) => ({ value: id, label: name }))}
        value={openId}
        onChange={(id) => {
          onPick(id);
          onClose();
        }}
      />
    </Sheet>
  );
}
