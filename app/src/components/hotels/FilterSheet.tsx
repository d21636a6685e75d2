import { AMENITY_NAMES, amenitySchema } from '@daymark/core/hotels/amenities';
import type { HotelFilters } from '@daymark/core/hotels/refine';
import { MAX_AMOUNT_LENGTH, parseMoney } from '@daymark/core/money/parseMoney';
import Star from 'lucide-react-native/icons/star';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/buttons/Button';
import { TextButton } from '@/components/buttons/TextButton';
import { Form } from '@/components/form/Form';
import { Sheet } from '@/components/sheets/Sheet';
import { optionsFrom } from '@/lib/options';
import { hotelSearchWords } from '@/words/hotels';

const words = hotelSearchWords.filters;
const ANY_OPTION = { value: null, label: words.any };
const STAR_OPTIONS = [
  ANY_OPTION,
  ...[3, 4, 5].map((value) => ({ value, label: words.minStars(value) })),
];
const RATING_OPTIONS = [
  ANY_OPTION,
  ...[8, 8.5, 9].map((value) => ({ value, label: words.minRating(value) })),
];

type FilterValues = {
  maxPrice: string;
  minStars: number | null;
  minRating: number | null;
  amenities: string[];
};

type Props = {
  filters: HotelFilters;
  currency: string;
  onChange: (filters: HotelFilters) => void;
  onClose: () => void;
};

export function FilterSheet({ filters, currency, onChange, onClose }: Props): ReactNode {
  const { control, formState, handleSubmit, setError } = useForm<FilterValues>({
    defaultValues: {
      maxPrice: String(filters.maxNightlyPrice ?? ''),
      minStars: filters.minStars ?? null,
      minRating: filters.minRating ?? null,
      amenities: filters.amenities ?? [],
    },
  });

  function applyFilters(newFilters: HotelFilters): void {
    onChange(newFilters);
    onClose();
  }

  const handleConfirm = handleSubmit(({ maxPrice, minStars, minRating, amenities }) => {
    const priceLimit = parseMoney(maxPrice, currency);
    if (maxPrice.trim() && !priceLimit) {
      setError('maxPrice', { message: words.invalidPrice });
      return;
    }
    applyFilters({
      ...filters,
      maxNightlyPrice: priceLimit && Number(priceLimit.amount),
      minStars: minStars ?? undefined,
      minRating: minRating ?? undefined,
      amenities: amenitySchema.options.filter((amenity) => amenities.includes(amenity)),
    });
  });

  return (
    <Sheet title={words.title} hasUnsavedInput={formState.dirtyFields.maxPrice} onClose={onClose}>
      <Form
        control={control}
        groups={[
          [
            {
              kind: 'text',
              name: 'maxPrice',
              label: words.maxPrice(currency),
              placeholder: words.anyPrice,
              inputMode: 'decimal',
              maxLength: MAX_AMOUNT_LENGTH,
            },
            {
              kind: 'choice',
              name: 'minStars',
              label: words.stars,
              icon: Star,
              options: STAR_OPTIONS,
            },
            {
              kind: 'choice',
              name: 'minRating',
              label: words.rating,
              icon: ThumbsUp,
              options: RATING_OPTIONS,
            },
          ],
          [
            {
              kind: 'chips',
              name: 'amenities',
              label: words.amenities,
              options: optionsFrom(AMENITY_NAMES),
            },
          ],
        ]}
      />
      <Button label={words.confirm} onPress={() => void handleConfirm()} />
      <TextButton label={words.clear} onPress={() => applyFilters({})} />
    </Sheet>
  );
}
