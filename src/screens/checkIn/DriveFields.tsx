import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';

import type { Form } from '../../components/form';
import { Box, ChipGroup } from '../../components/ui';
import type { CheckInContext } from '../../domain/checkIn/checkInContext';
import { type CheckInFormValues, getMilesFieldName } from '../../domain/checkIn/checkInForm';
import { suggestMiles } from '../../domain/checkIn/milesSuggestion';
import { type Itinerary, listTripLegs, type RouteChoice, type TripLeg } from '../../domain/checkIn/tripLegs';
import { getSigningName } from '../../domain/orders/signerNames';
import { MilesRow } from './MilesRow';

const ORIGIN_OPTIONS = [
  { value: false, label: 'From home' },
  { value: true, label: 'From my last signing' },
];
const DESTINATION_OPTIONS = [
  { value: false, label: 'Back home' },
  { value: true, label: 'Going on to the next' },
];

/** The miles of each leg, and the choice of route on a day with other signings. */
export function DriveFields({
  form,
  context,
}: {
  form: Form<CheckInFormValues>;
  context: CheckInContext;
}): ReactElement {
  const { itinerary } = context;
  const { values, bindField, setValues } = form;
  const legs = listTripLegs(itinerary, values);

  /** Typed miles are kept unless their leg changes. */
  function changeRoute(choice: Partial<RouteChoice>): void {
    const [arrivalLeg] = listTripLegs(itinerary, { ...values, ...choice });
    setValues({ ...choice, arrivalMiles: isEqual(arrivalLeg, legs[0]) ? values.arrivalMiles : null });
  }

  return (
    <Box pb={itinerary.previousVisit || itinerary.nextVisit ? 's' : 'none'}>
      {legs.map((leg, index) => {
        const field = bindField(getMilesFieldName(index));
        const suggestion = suggestMiles(leg, context);
        return (
          <MilesRow
            key={index}
            {...field}
            label={getLegLabel(leg, itinerary)}
            source={suggestion.source}
            value={field.value ?? suggestion.milesText}
          />
        );
      })}
      {itinerary.previousVisit && (
        <ChipGroup
          label="Where you came from"
          options={ORIGIN_OPTIONS}
          value={values.isFromPreviousVisit}
          onChange={isFromPreviousVisit => changeRoute({ isFromPreviousVisit })}
        />
      )}
      {itinerary.nextVisit && (
        <ChipGroup
          label="Where you go next"
          options={DESTINATION_OPTIONS}
          value={values.isGoingToNextVisit}
          onChange={isGoingToNextVisit => changeRoute({ isGoingToNextVisit })}
        />
      )}
    </Box>
  );
}

function getLegLabel({ origin, destination }: TripLeg, { home, previousVisit }: Itinerary): string {
  if (origin === previousVisit?.order) {
    return `Miles from ${getSigningName(previousVisit.order.signerNames)}`;
  }
  return destination === home ? 'Miles home' : 'Miles driven';
}
