import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';

import { hasFeature, useCurrentUser } from '@/api/currentUser';
import { useVenuesQuery } from '@/api/venues';
import { Touchable } from '@/components/buttons/Touchable';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { Text } from '@/components/text/Text';
import { formatCount } from '@/lib/formatCount';
import {
  describeAudience,
  describeRegistrationWindow,
  describeSessions,
} from '@/lib/organize/formSummary';
import { formatDateKey } from '@/lib/organize/series';
import { formatVenueLocation } from '@/lib/venueSearch';

import { CERTIFICATE_TEMPLATES, CERTIFICATE_TYPES } from './certificateOptions';
import { CoverPreview } from './CoverPreview';
import { ReviewNotices } from './ReviewNotices';
import type { StepProps } from './StepProps';
import { useZoneHint } from './useZoneHint';
import { VenueClashNotice } from './VenueClashNotice';

export function ReviewStep(props: StepProps): ReactElement {
  const { eventId, form, onOpenStep } = props;
  const hasCertificates = hasFeature(useCurrentUser(), 'certificates');
  const venue = useVenuesQuery().data?.find(({ id }) => id === form.venueId);
  const zoneHint = useZoneHint();
  const certificateType = CERTIFICATE_TYPES.find(({ value }) => value === form.certificateType);
  const template = CERTIFICATE_TEMPLATES.find(({ value }) => value === form.certificateTemplate);
  const hasCertificate = form.certificateType !== 'none';
  return (
    <>
      <ReviewNotices {...props} />
      <VenueClashNotice {...props} />
      <Touchable
        aria-label={`Edit the details of ${form.title}`}
        onPress={() => onOpenStep('details')}
      >
        <CoverPreview hasTitle eventId={eventId} form={form} />
      </Touchable>
      <ListGroup footnote={zoneHint}>
        <ListRow
          icon={CalendarBlankIcon}
          title={form.date ? formatDateKey(form.date) : 'No date yet'}
          subtitle={describeSessions(form) || 'No sessions yet'}
          onPress={() => onOpenStep('sessions')}
        />
        <ListRow
          icon={MapPinIcon}
          title={venue?.name ?? (form.venueId ? 'Venue' : 'No venue yet')}
          subtitle={venue && formatVenueLocation(venue)}
          onPress={() => onOpenStep('venue')}
        />
        <ListRow
          icon={UsersIcon}
          title={describeAudience(form) || 'No audience yet'}
          onPress={() => onOpenStep('venue')}
        />
        <ListRow
          icon={TicketIcon}
          title={
            form.capacity.trim() ? formatCount(Number(form.capacity), 'seat') : 'No capacity yet'
          }
          subtitle={describeRegistrationWindow(form)}
          onPress={() => onOpenStep('registration')}
        />
        {hasCertificates && (
          <ListRow
            icon={CertificateIcon}
            title={hasCertificate ? `${certificateType?.label} certificate` : 'No certificate'}
            subtitle={hasCertificate ? `${template?.label} design` : undefined}
            onPress={() => onOpenStep('registration')}
          />
        )}
      </ListGroup>
      {form.description.trim() !== '' && <Text tone="secondary">{form.description.trim()}</Text>}
    </>
  );
}
