import { useState, type ReactElement } from 'react';

import { MessageCard } from '@/components/shared/MessageCard';
import { Card } from '@/components/ui/Card';
import type { Player, SquadRecord } from '@/domain/schemas/squad';
import { sortPlayersByNumber } from '@/domain/squad/players';

import { EditPlayerSheet } from './EditPlayerSheet';
import { PlayerListItem } from './PlayerListItem';

export function PlayerList({ squad }: { squad: SquadRecord }): ReactElement {
  const [editedPlayer, setEditedPlayer] = useState<Player | null>(null);

  if (squad.players.length === 0) {
    return (
      <MessageCard
        icon="account-plus-outline"
        title="No players yet"
        message="Add them one by one, or paste a list from a chat or a spreadsheet."
      />
    );
  }
  return (
    <>
      <Card hasDividers>
        {sortPlayersByNumber(squad.players).map((player) => (
          <PlayerListItem
            key={player.id}
            player={player}
            colour={squad.colour}
            onPress={setEditedPlayer}
          />
        ))}
      </Card>
      {editedPlayer && (
        <EditPlayerSheet
          squad={squad}
          player={editedPlayer}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </>
  );
}
