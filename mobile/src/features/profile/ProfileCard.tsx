import { router } from 'expo-router';
import { View } from 'react-native';

import { Avatar, Badge, Button, Card, DiamondDivider, Text, ValueRow } from '@/components';
import type { User } from '@/lib/api/generated';
import { formatHandicap, formatPhone, GENDER_LABELS } from '@/lib/formatting';

export function ProfileCard({ user }: { user: User }) {
  return (
    <Card>
      <View className="items-center gap-2 pt-2">
        <Avatar name={user.name} size="large" />
        <View className="items-center">
          <Text variant="heading" className="text-center">
            {user.name}
          </Text>
          <Text variant="secondary">{formatPhone(user.phone)}</Text>
        </View>
        {user.role === 'organiser' && (
          <Badge label="Organiser" tone="accent" icon="ribbon-outline" />
        )}
      </View>
      <DiamondDivider />
      <ValueRow label="Club" value={user.isClubMember ? user.clubName : 'Not a member'} />
      <ValueRow
        label="Handicap"
        value={user.handicap === null ? 'None' : formatHandicap(user.handicap)}
      />
      <ValueRow label="Gender" value={GENDER_LABELS[user.gender]} />
      <Button
        compact
        variant="outline"
        icon="create-outline"
        label="Edit profile"
        onPress={() => router.push('/edit-profile')}
      />
    </Card>
  );
}
