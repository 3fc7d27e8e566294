import { formatVehicleName } from '@mizalla/rules/formatting';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraftReplacementDialog from '../../components/applications/DraftReplacementDialog';
import Button from '../../components/base/Button/Button';
import Column from '../../components/base/Column/Column';
import Plate from '../../components/base/Plate/Plate';
import Row from '../../components/base/Row/Row';
import TitleBlock from '../../components/base/TitleBlock/TitleBlock';
import Banner from '../../components/feedback/Banner';
import Footer from '../../components/layout/Footer';
import PendingScreen from '../../components/layout/PendingScreen';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Section from '../../components/layout/Section';
import { describeCover } from '../../components/vehicles/coverPresentation';
import PhotoGallery from '../../components/vehicles/PhotoGallery';
import RegistrationCard from '../../components/vehicles/RegistrationCard';
import VehicleDeletionDialog from '../../components/vehicles/VehicleDeletionDialog';
import VehicleFactsCard from '../../components/vehicles/VehicleFactsCard';
import VehiclePicture from '../../components/vehicles/VehiclePicture';
import VehicleToolbar from '../../components/vehicles/VehicleToolbar';
import { getText } from '../../content';
import { COLORS, RADII, SPACING } from '../../design-system/tokens';
import { useDraftLauncher } from '../../hooks/applications/useDraftLauncher';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useToday } from '../../hooks/useStoreValues';
import { useUploads } from '../../hooks/useUploads';
import { useRegistrationUpload } from '../../hooks/vehicles/useRegistrationUpload';
import { useVehicle } from '../../hooks/vehicles/useVehicle';
import { useVehicleDeletion } from '../../hooks/vehicles/useVehicleDeletion';
import { getDocumentDestination, getRecordDestination } from '../../navigation/destinations';
import { ROUTES } from '../../navigation/routes';
import { formatYearAndColour } from '../../utils/labels';
import VehicleHistory from './VehicleHistory';

const COVER_PHOTO_HEIGHT = 224;

const VehicleDetail = ({ vehicle, navigation }) => {
  const vehicleId = vehicle.id;
  const today = useToday();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const { copyText } = useDeviceActions();
  const launcher = useDraftLauncher(() => navigation.navigate(ROUTES.wizard));
  const deletion = useVehicleDeletion(vehicle, navigation.goBack);
  const photoUploader = useUploads({ scope: 'vehicle', kind: 'vehicle_photo', vehicleId });
  const registrationUploader = useRegistrationUpload(vehicle);

  const cover = describeCover(vehicle, today);
  const coverRecord = {
    policyId: cover.policy?.id,
    applicationId: vehicle.openApplications[0]?.id,
  };
  const openRecord = (record) => navigation.navigate(...getRecordDestination(record));

  return (
    <Screen
      footer={
        <Footer>
          <Button
            icon="shieldAdd"
            label={getText('vehicles.apply')}
            onPress={() => launcher.applyForVehicle(vehicleId)}
          />
        </Footer>
      }
    >
      <VehicleToolbar
        title={isHeaderOpaque ? formatVehicleName(vehicle) : undefined}
        onBack={navigation.goBack}
        onEdit={() => navigation.navigate(ROUTES.vehicleForm, { vehicleId })}
        onDelete={deletion.askConfirmation}
      />
      <ScrollBody
        gap="none"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > COVER_PHOTO_HEIGHT / 2)
        }
        contentStyle={styles.content}
      >
        <View style={styles.hero}>
          <VehiclePicture size="hero" colour={vehicle.colour} photoId={vehicle.coverPhotoId} />
        </View>
        <Column gap="sm" style={styles.body}>
          <Row isWrapping>
            <TitleBlock
              variant="heading"
              title={formatVehicleName(vehicle)}
              caption={formatYearAndColour(vehicle)}
              minWidth={120}
            />
            <Plate size="large" vehicle={vehicle} />
          </Row>
          <Banner
            tone={cover.tone}
            icon={cover.icon}
            text={cover.sentence}
            onPress={
              (coverRecord.policyId || coverRecord.applicationId) && (() => openRecord(coverRecord))
            }
          />
          <VehicleFactsCard vehicle={vehicle} onCopy={copyText} />
          <PhotoGallery
            vehicle={vehicle}
            uploader={photoUploader}
            onOpenPhoto={(photoId) =>
              navigation.navigate(ROUTES.photoViewer, { vehicleId, photoId })
            }
          />
          <Section title={getText('documents.title')}>
            <RegistrationCard
              vehicle={vehicle}
              today={today}
              uploader={registrationUploader}
              onOpenDocument={(media) => navigation.navigate(...getDocumentDestination(media))}
            />
          </Section>
          <VehicleHistory vehicleId={vehicleId} onOpenRecord={openRecord} />
        </Column>
      </ScrollBody>
      <VehicleDeletionDialog deletion={deletion} onOpenBlocker={openRecord} />
      <DraftReplacementDialog {...launcher.replacementDialog} />
    </Screen>
  );
};

const VehicleDetailScreen = ({ navigation, route }) => {
  const { vehicle, ...loadState } = useVehicle(route.params.vehicleId);
  if (!vehicle)
    return (
      <PendingScreen
        title={getText('vehicles.detailTitle')}
        onBack={navigation.goBack}
        {...loadState}
      />
    );
  return <VehicleDetail vehicle={vehicle} navigation={navigation} />;
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0 },
  hero: { height: COVER_PHOTO_HEIGHT },
  body: {
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.canvas,
  },
});

export default VehicleDetailScreen;
