import { useState } from 'react';

import { SuggestionSheet } from '../sheets/SuggestionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

/** The cities that most golfers travel from come first; the rest are alphabetical. */
const CITY_SUGGESTIONS = [
  'Lahore',
  'Karachi',
  'Islamabad',
  'Rawalpindi',
  'Peshawar',
  'Faisalabad',
  'Multan',
  'Quetta',
  'Abbottabad',
  'Attock',
  'Bahawalpur',
  'Bhurban',
  'Dera Ghazi Khan',
  'Gilgit',
  'Gujranwala',
  'Gujrat',
  'Gwadar',
  'Hyderabad',
  'Jhelum',
  'Kharian',
  'Kohat',
  'Larkana',
  'Mangla',
  'Mardan',
  'Mirpur',
  'Murree',
  'Muzaffarabad',
  'Nowshera',
  'Okara',
  'Rahim Yar Khan',
  'Sahiwal',
  'Sargodha',
  'Sheikhupura',
  'Sialkot',
  'Skardu',
  'Sukkur',
  'Swat',
  'Wah',
].map((city) => ({ label: city }));

export interface CityFieldProps extends Omit<PickerFieldProps, 'placeholder' | 'icon' | 'onPress'> {
  onChange: (city: string) => void;
}

/** Picks a Pakistani city from a list, or takes any typed one. */
export function CityField({ onChange, ...fieldProps }: CityFieldProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PickerField
        icon="location-outline"
        placeholder="Choose a city"
        onPress={() => setIsSheetVisible(true)}
        {...fieldProps}
      />
      <SuggestionSheet
        visible={isSheetVisible}
        title={fieldProps.label}
        searchLabel="Search or type a city"
        suggestions={CITY_SUGGESTIONS}
        selectedLabel={fieldProps.value}
        onSelect={(suggestion) => onChange(suggestion.label)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
