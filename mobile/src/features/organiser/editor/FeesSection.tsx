import { ScreenHeading } from '@/components';

import { CaddyCategoryFields } from './CaddyCategoryFields';
import { AmountField, FieldGroup, FieldPair, NoteField } from './fields';

export function FeesSection() {
  return (
    <>
      <ScreenHeading title="Other fees" subtitle="Leave out whatever this tour does not offer." />
      <FieldGroup title="Caddies">
        <CaddyCategoryFields />
      </FieldGroup>
      <FieldGroup title="Rooms, for the whole tour">
        <FieldPair>
          <AmountField name="singleRoomFee" label="Single rate" placeholder="0" />
          <AmountField name="sharedRoomFee" label="Shared rate, each" placeholder="Same" />
        </FieldPair>
        <NoteField
          name="accommodationNote"
          label="Accommodation note"
          placeholder="Three nights, with breakfast"
        />
      </FieldGroup>
      <FieldGroup title="Organiser transport">
        <AmountField name="organiserTransportFee" label="Fee per golfer" placeholder="0" />
        <NoteField
          name="transportNote"
          label="Meeting point and time"
          placeholder="Club car park, 6 am on the first day"
        />
      </FieldGroup>
      <FieldGroup title="Payment">
        <NoteField
          name="paymentInstructions"
          label="How golfers pay"
          placeholder="Bank account, JazzCash or Easypaisa number"
          hint="Shown on every invoice."
        />
      </FieldGroup>
    </>
  );
}
