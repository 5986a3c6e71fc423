import { StyleSheet } from 'react-native';
import { BlurPreview } from '@/components/car/BlurPreview';
import PlateWorker from '@/components/car/PlateWorker';
import { Banner, Button, Loading, Placard, RowGroup, Screen, SwitchRow, Txt } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { usePhotoUpload } from '@/hooks/car/usePhotoUpload';
import { usePlatePreview } from '@/hooks/car/usePlatePreview';
import { modelUrl } from '@/services/photo/modelUrl';

export default function CarPhotoScreen() {
  const { photo: words, common } = useAppearance().words;
  const { job, preview, fault, isConfirmed, setIsConfirmed, pick, blurAt, finishJob } = usePlatePreview();
  const upload = usePhotoUpload();

  const footer = preview && (
    <Button
      label={upload.failure ? common.retry : words.upload}
      disabled={!isConfirmed || job !== null}
      busy={upload.isBusy}
      onPress={() => upload.run(preview.photo)}
    />
  );

  return (
    <Screen title={words.title} footer={footer}>
      {fault && <Banner icon="alert-circle-outline" tone="bad" title={words.faults[fault]} />}
      {upload.failure ? (
        <Banner icon="cloud-offline-outline" tone="bad" title={words.uploadFailed} help={upload.failure} />
      ) : null}
      {!preview && (job ? <Loading /> : <Placard icon="camera-outline" {...words.intro} />)}
      {preview && <BlurPreview photo={preview.photo} onTap={blurAt} />}
      {(preview ?? job) && (
        <Txt size="small" ink="softInk" centred>
          {preview ? words.tapToBlur : words.searching}
        </Txt>
      )}
      {preview && (
        <RowGroup>
          <SwitchRow
            title={preview.hiddenCount > 0 ? words.confirmBlurred : words.confirmNone}
            help={preview.hiddenCount > 0 ? words.someFound : words.noneFound}
            isOn={isConfirmed}
            onChange={setIsConfirmed}
          />
        </RowGroup>
      )}
      <Button
        look={preview ? 'inset' : 'filled'}
        icon="camera-outline"
        label={words.camera}
        disabled={job !== null}
        onPress={() => void pick('camera')}
      />
      <Button
        look="inset"
        icon="images-outline"
        label={words.library}
        disabled={job !== null}
        onPress={() => void pick('library')}
      />
      <PlateWorker job={job} modelUrl={modelUrl} onDone={finishJob} dom={{ containerStyle: styles.unseen }} />
    </Screen>
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
