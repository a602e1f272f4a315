/** One breed per line: its everyday name, then its aliases. */
export const DOG_BREEDS = `
Mestizo|Criollo|Cruce|Cruza|Sin raza|Chusco|Quiltro|Callejero
Affenpinscher
Airedale terrier
Akita americano
Akita inu|Akita japonés
Alano español
Alaskan klee kai
Alaskan malamute|Malamute de Alaska
American bully|Bully americano
American Staffordshire terrier|Amstaff|Stanford
Azawakh
Barbet|Perro de agua francés
Basenji
Basset artesiano de Normandía
Basset hound|Hush puppies|Batata
Basset leonado de Bretaña
Beagle
Bedlington terrier
Bichón boloñés
Bichón frisé
Bichón habanero
Bichón maltés|Maltés
Biewer terrier
Bloodhound|Perro de San Huberto
Bobtail|Viejo pastor inglés
Boerboel
Border collie
Border terrier
Borzoi|Galgo ruso
Boston terrier
Bóxer
Boyero de Appenzell
Boyero de Berna|Bernés de la montaña
Boyero de Entlebuch
Boyero de Flandes
Braco alemán|Kurzhaar
Braco de Auvernia
Braco de Weimar|Weimaraner
Braco francés
Braco húngaro|Vizsla
Braco italiano
Bretón|Spaniel bretón|Epagneul bretón
Broholmer
Buhund noruego
Bull terrier
Bull terrier miniatura
Bulldog americano
Bulldog campeiro
Bulldog francés|Frenchie
Bulldog inglés
Bullmastiff
Ca de bestiar|Pastor mallorquín
Ca de bou|Dogo mallorquín
Cairn terrier
Can de palleiro
Cane corso|Mastín italiano
Caniche|Poodle|French poodle
Caniche enano|Poodle miniatura
Caniche gigante|Poodle estándar
Caniche toy|Poodle toy|Tacita de té
Cavalier King Charles spaniel
Cavapoo
Chihuahua|Chihuahueño
Chin japonés|Spaniel japonés
Chow chow
Cimarrón uruguayo
Cirneco del Etna
Clumber spaniel
Cockapoo
Cocker spaniel americano
Cocker spaniel inglés
Collie barbudo|Bearded collie
Collie de pelo corto
Collie de pelo largo|Rough collie
Coonhound negro y fuego
Corgi galés de Cardigan
Corgi galés de Pembroke
Cotón de Tulear
Crestado chino
Crestado rodesiano|Rhodesian ridgeback
Crestado tailandés
Dálmata
Dandie Dinmont terrier
Dóberman
Dogo argentino
Dogo de Burdeos
Dogo guatemalteco
Drahthaar|Braco alemán de pelo duro
Elkhound noruego
Esquimal americano
Eurasier
Field spaniel
Fila brasileño
Fox terrier de pelo duro
Fox terrier de pelo liso
Foxhound americano
Foxhound inglés
Galgo afgano
Galgo español
Galgo inglés|Greyhound
Galgo italiano
Golden retriever
Goldendoodle
Gran boyero suizo
Gran danés|Dogo alemán
Grifón de Bruselas
Grifón Korthals
Grifón vendeano
Harrier
Hokkaido
Hovawart
Husky siberiano
Jack Russell terrier
Jagdterrier|Terrier cazador alemán
Jindo coreano
Kangal|Pastor de Anatolia
Keeshond|Spitz lobo
Kelpie australiano
Kerry blue terrier
Komondor
Kooikerhondje
Kuvasz
Labradoodle
Labrador retriever
Lagotto romañolo
Laika de Siberia
Lakeland terrier
Landseer
Lebrel escocés|Deerhound
Leonberger
Lhasa apso
Lobero irlandés
Lobo checoslovaco
Lobo de Saarloos
Löwchen|Pequeño perro león
Majorero|Bardino
Maltipoo
Manchester terrier
Maneto
Mastín del Pirineo
Mastín español|Mastín leonés
Mastín inglés
Mastín napolitano
Mastín tibetano|Dogo del Tíbet
Montaña de los Pirineos|Gran pirineo
Morkie
Mucuchíes
Mudi
Münsterländer
Norfolk terrier
Norwich terrier
Otterhound
Ovejero magallánico
Pachón navarro
Papillón
Parson Russell terrier
Pastor alemán|Ovejero alemán|Manto negro
Pastor americano miniatura
Pastor australiano|Aussie
Pastor belga groenendael
Pastor belga malinois|Malinois
Pastor belga tervueren
Pastor blanco suizo
Pastor catalán|Gos d'atura
Pastor de Asia Central|Alabai
Pastor de Beauce|Beauceron
Pastor de Brie|Briard
Pastor de los Pirineos
Pastor de Maremma
Pastor de Shetland|Sheltie
Pastor del Cáucaso
Pastor ganadero australiano|Blue heeler|Boyero australiano
Pastor garafiano
Pastor holandés
Pastor leonés|Carea
Pastor vasco
Pequinés
Perdiguero de Burgos
Perdiguero portugués
Perro de agua español|Turco andaluz
Perro de agua portugués
Perro de Canaán
Perro pila argentino
Perro sin pelo del Perú|Viringo|Perro calato
Pinscher alemán
Pinscher miniatura|Pincher|Mini pin
Pit bull|Pitbull|American pit bull terrier
Podenco andaluz
Podenco canario
Podenco ibicenco
Podenco portugués
Pointer
Pomerania|Lulú de Pomerania
Pomsky
Presa canario|Dogo canario
Pug|Carlino
Puggle
Puli
Pumi
Ratón de Praga
Ratonero bodeguero andaluz|Bodeguero
Ratonero valenciano
Retriever de Chesapeake
Retriever de Nueva Escocia
Retriever de pelo liso
Sabueso de Baviera
Sabueso español
Sabueso fino colombiano
Saluki|Galgo persa
Samoyedo
San bernardo
Schipperke
Schnauzer gigante
Schnauzer mediano|Schnauzer estándar
Schnauzer miniatura
Schnoodle
Setter Gordon
Setter inglés
Setter irlandés
Shar pei
Shiba inu
Shih tzu|Shitzu
Silky terrier
Skye terrier
Sloughi
Spaniel tibetano
Spinone italiano
Spitz alemán
Spitz finlandés
Spitz japonés
Springer spaniel inglés
Staffordshire bull terrier|Staffy
Teckel|Salchicha|Dachshund
Terranova
Terrier australiano
Terrier brasileño|Fox paulistinha
Terrier chileno
Terrier escocés|Scottish terrier
Terrier irlandés
Terrier negro ruso
Terrier tibetano
Tosa inu
Toy ruso
Villano de las Encartaciones
Welsh terrier
West Highland white terrier|Westie|Westy
Wheaten terrier
Whippet
Xoloitzcuintle|Xolo|Perro azteca
Yorkshire terrier|Yorkie
`;
