/** One breed per line: its everyday name, then its aliases. */
export const CAT_BREEDS = `
Mestizo|Criollo|Cruce|Sin raza|Callejero
Abisinio
American curl
American shorthair|Americano de pelo corto
American wirehair
Angora turco
Azul ruso|Ruso azul
Balinés
Bengalí|Bengala
Bobtail americano
Bobtail japonés
Bombay
Bosque de Noruega
Británico de pelo corto|British shorthair
Británico de pelo largo|British longhair
Burmés
Burmilla
Cartujo|Chartreux
Chausie
Común europeo|Europeo común|Romano|Atigrado
Cornish rex
Cymric
Devon rex
Doméstico de pelo corto|DPC
Doméstico de pelo largo|DPL
Donskoy
Exótico de pelo corto
Habana
Himalayo
Khao manee
Korat
LaPerm
Lykoi
Maine coon
Manx
Mau egipcio
Munchkin
Nebelung
Ocicat
Oriental
Persa
Peterbald
Pixie-bob
Ragamuffin
Ragdoll
Sagrado de Birmania|Birmano
Savannah
Scottish fold|Fold escocés
Selkirk rex
Siamés
Siberiano
Singapura
Snowshoe
Somalí
Sphynx|Esfinge|Sin pelo
Thai
Tonkinés
Toyger
Van turco
`;
