import type { ReactElement } from 'react';

import { ChipRow } from '@/components/layout/ChipRow';
import { ListItem } from '@/components/shared/ListItem';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Switch } from '@/components/ui/Switch';
import { getItem } from '@/domain/arrays';
import { getSceneHeading } from '@/domain/captions/sceneText';
import type { ExportRequest } from '@/domain/export/exportRequest';
import { getPaper } from '@/domain/pdf/paper';
import { formatCount } from '@/domain/text';
import { useServices } from '@/hooks/useServices';

import { FILE_NOUNS } from './exportText';
import { ScenePreview } from './ScenePreview';

interface ChoicesProps {
  request: ExportRequest;
  onChange: (change: Partial<ExportRequest>) => void;
}

const NAMES_LABEL = 'Show player names';

function PictureChoices({ request, onChange }: ChoicesProps): ReactElement {
  const { sceneIndex, isShowingNames } = request;
  const play = getItem(request.plays, 0);
  return (
    <>
      <ScenePreview play={play} sceneIndex={sceneIndex} isShowingNames={isShowingNames} />
      {play.scenes.length > 1 && (
        <ChipRow>
          {play.scenes.map(({ id }, index) => (
            <Chip
              key={id}
              label={getSceneHeading(play, index)}
              isSelected={index === sceneIndex}
              onPress={() => onChange({ sceneIndex: index })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function GifChoices({ request, onChange }: ChoicesProps): ReactElement {
  const play = getItem(request.plays, 0);
  const optionId = request.optionId ?? play.options[0]?.id ?? null;
  const sceneIndex = play.scenes.findIndex((scene) => scene.optionId === optionId);
  return (
    <>
      <ScenePreview
        play={play}
        sceneIndex={Math.max(0, sceneIndex)}
        isShowingNames={request.isShowingNames}
      />
      {play.options.length > 1 && (
        <ChipRow>
          {play.options.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === optionId}
              onPress={() => onChange({ optionId: id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}

function PdfSummary({ plays, format }: Pick<ExportRequest, 'plays' | 'format'>): ReactElement {
  const { device } = useServices();
  const size =
    plays.length === 1
      ? formatCount(getItem(plays, 0).scenes.length, 'scene')
      : formatCount(plays.length, 'play');
  return (
    <ListItem
      icon="printer-outline"
      title={`${size} on ${getPaper(device.getRegionCode()).name} paper`}
      subtitle={
        format === 'callSheet' ? '12 plays a page, one scene each' : 'Every scene, with its notes'
      }
    />
  );
}

/** The choices within the selected format. */
export function ExportChoices({ request, onChange }: ChoicesProps): ReactElement {
  const { plays, format, isShowingNames } = request;
  return (
    <>
      {format === 'picture' && <PictureChoices request={request} onChange={onChange} />}
      {format === 'gif' && <GifChoices request={request} onChange={onChange} />}
      <Card hasDividers>
        {(format === 'playbook' || format === 'callSheet') && (
          <PdfSummary plays={plays} format={format} />
        )}
        <ListItem
          icon="account-outline"
          title={NAMES_LABEL}
          subtitle={`The ${FILE_NOUNS[format]} shows ${isShowingNames ? 'names' : 'numbers only'}`}
          trailing={
            <Switch
              label={NAMES_LABEL}
              value={isShowingNames}
              onChange={(value) => onChange({ isShowingNames: value })}
            />
          }
        />
      </Card>
    </>
  );
}
