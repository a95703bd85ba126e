export { anonymiseEntity, dropLinksOf, eraseEntity, reassignEntities, setEndedOn } from './leaving';
export { assignAccountant, createPersonalEntity, followPersonChange, linkClient } from './links';
export { type EntityFacts, type EntityRow, factsOf } from './rows';
export {
  createEntity,
  findByCompanyNumber,
  keepRegisterReading,
  type NewEntity,
  updateEntity,
} from './save-entity';
