use std::{
    collections::HashMap,
    sync::{Mutex, MutexGuard},
};

use tokio::sync::broadcast::{Receiver, Sender};
use uuid::Uuid;

use super::LiveUpdate;

/// A socket that falls further behind is closed.
const CHANNEL_CAPACITY: usize = 32;

/// The sockets of this instance: one broadcast channel per connected account.
#[derive(Default)]
pub struct Subscribers(Mutex<HashMap<Uuid, Sender<LiveUpdate>>>);

impl Subscribers {
    pub(super) fn subscribe(&self, profile_id: Uuid) -> Receiver<LiveUpdate> {
        self.lock_channels()
            .entry(profile_id)
            .or_insert_with(|| Sender::new(CHANNEL_CAPACITY))
            .subscribe()
    }

    pub(super) fn unsubscribe(&self, profile_id: Uuid, receiver: Receiver<LiveUpdate>) {
        drop(receiver);
        let mut channels = self.lock_channels();
        if channels.get(&profile_id).is_some_and(|sender| sender.receiver_count() == 0) {
            channels.remove(&profile_id);
        }
    }

    pub(super) fn send_update(&self, profile_id: Uuid, update: LiveUpdate) {
        if let Some(sender) = self.lock_channels().get(&profile_id) {
            // Fails only when the last socket has just closed.
            let _ = sender.send(update);
        }
    }

    pub(super) fn disconnect_all(&self) {
        self.lock_channels().clear();
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Uuid, Sender<LiveUpdate>>> {
        self.0.lock().expect("no holder of the lock panics")
    }
}
