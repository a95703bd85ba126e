export {
  createEntities,
  createEntity,
  type EntityToCreate,
  type NewEntity,
  NOTHING_KNOWN,
} from './create-entities';
export { namedEntities, searchEntityIds } from './directory';
export { anonymiseEntity, dropLinksOf, eraseEntity, reassignEntities, setEndedOn } from './leaving';
export { assignAccountant, createPersonalEntity, followPersonChange, linkClient } from './links';
export { removeEntities, removeLinks } from './remove-entities';
export { type EntityFacts, type EntityRow, factsOf, referenceHash } from './rows';
export {
  keepRegisterReading,
  updateEntity,
} from './save-entity';
