export { createEntities, createEntity, type EntityToCreate, type NewEntity } from './create-entities';
export { anonymiseEntity, dropLinksOf, eraseEntity, reassignEntities, setEndedOn } from './leaving';
export { assignAccountant, createPersonalEntity, followPersonChange, linkClient } from './links';
export { type EntityFacts, type EntityRow, factsOf } from './rows';
export {
  findByCompanyNumber,
  keepRegisterReading,
  updateEntity,
} from './save-entity';
