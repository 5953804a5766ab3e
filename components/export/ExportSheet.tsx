import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { BottomSheet } from '@/components/shared/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { ToggleGroup } from '@/components/ui/ToggleGroup';
import {
  type ExportContent,
  type ExportRequest,
  type FileFormat,
  findExportRefusal,
} from '@/domain/export/exportRequest';
import { useAppSelector } from '@/hooks/storeHooks';
import { selectOpenPlay } from '@/store/board/boardSelectors';
import { selectIsPro } from '@/store/entitlement/entitlementSlice';

import { ExportChoices } from './ExportChoices';
import { describeExportFailure, FILE_NOUNS, listFormatChoices } from './exportText';
import { useFileExport } from './useFileExport';

interface ExportSheetProps extends ExportContent {
  initialFormat?: FileFormat;
  onClose: () => void;
}

/** Makes and sends a picture, a GIF or a PDF. `plays` must not be empty. */
export function ExportSheet({
  plays,
  title,
  initialFormat = 'playbook',
  onClose,
}: ExportSheetProps): ReactElement {
  // The play that is open on the Board starts at the scene and the option shown there.
  const board = useAppSelector((state) =>
    selectOpenPlay(state) === plays[0] ? state.board : null,
  );
  const [request, setRequest] = useState<ExportRequest>({
    plays,
    title,
    format: initialFormat,
    sceneIndex: board?.sceneIndex ?? 0,
    optionId: board?.optionId ?? null,
    isShowingNames: false,
  });
  const { progress, startExport, cancelExport } = useFileExport(onClose);
  const isPro = useAppSelector(selectIsPro);
  const { format, optionId } = request;
  const refusal = useMemo(
    () => findExportRefusal({ plays: request.plays, format, optionId }),
    [format, optionId, request.plays],
  );

  function renderAction(): ReactElement {
    if (refusal) return <Banner {...describeExportFailure(refusal, format)} />;
    if (progress === null) {
      return (
        <Button
          label={`Send ${FILE_NOUNS[format]}`}
          icon="export-variant"
          onPress={() => startExport(request)}
        />
      );
    }
    return (
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar label={`Making the ${FILE_NOUNS[format]}…`} fraction={progress} />
        </View>
        <Button label="Cancel" variant="secondary" onPress={cancelExport} />
      </View>
    );
  }

  /** A running export stops, so the file never differs from what the sheet shows. */
  function changeRequest(change: Partial<ExportRequest>): void {
    cancelExport();
    setRequest({ ...request, ...change });
  }

  return (
    <BottomSheet
      isOpen
      title={request.plays.length === 1 ? 'Send a file' : 'Export PDF'}
      onClose={onClose}
      footer={
        <>
          {/* A sheet grows upwards, so only a control at its foot stays where it was tapped. */}
          <ToggleGroup
            label="File type"
            options={listFormatChoices(request.plays.length)}
            value={format}
            onChange={(value) => changeRequest({ format: value })}
          />
          {!isPro && (
            <Text variant="footnote" colour="foreground-secondary" className="text-center">
              Sending a file needs Pro.
            </Text>
          )}
          {renderAction()}
        </>
      }
    >
      <ExportChoices request={request} onChange={changeRequest} />
    </BottomSheet>
  );
}
