import { api, type TourTeeSheets } from '@/lib/api/generated';
import { useAppDispatch } from '@/lib/store/hooks';

/** Returns a function that shows an edit's response at once, without waiting for the refetch. */
export function useStoreSheets(tourId: string): (sheets: TourTeeSheets) => void {
  const dispatch = useAppDispatch();

  return (sheets) => {
    dispatch(api.util.updateQueryData('getOrganiserTeeSheets', { tourId }, () => sheets));
  };
}
