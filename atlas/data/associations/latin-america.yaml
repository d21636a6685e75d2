# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
mexico-city: >-
  CDMX, Frida Kahlo, Diego Rivera, lucha libre, masked wrestlers, Teotihuacan, cantinas, taquerías,
  jacarandas, Barragán, churros, marigolds, sugar skulls, murals, street corn
oaxaca: >-
  marigolds, sugar skulls, candlelit graves, altars, Coco, moles, tlayudas, grasshoppers, agave
  fields, corn, black pottery, Zapotec rugs, alebrijes, Puerto Escondido, folk art, painted faces,
  skeletons
cancun: >-
  the Riviera Maya, Cozumel, Isla Mujeres, Playa del Carmen, swim-up bars, wristbands, spring break,
  margaritas, lazy rivers, Holbox
tulum: >-
  cenotes, boho style, cabanas, jungle parties, cacao ceremonies, temazcal, cave diving, clifftop
  ruins, Bacalar, sound baths, sinkhole swimming
merida: >-
  the Yucatán, haciendas, Uxmal, hammocks, cochinita pibil, flamingos, pink lakes, pyramids in the
  jungle, sinkhole swimming
guadalajara: agave fields, mariachis, birria, charros, sombreros
los-cabos: >-
  Baja, the Sea of Cortez, marlin, deep-sea fishing, grey whales, desert by the sea, swim-up bars
puerto-vallarta: Sayulita, the Malecón, drag shows, baby turtles, margaritas, snowbirds
san-miguel-de-allende: >-
  painted doors, art classes, rooftop terraces, Guanajuato, bougainvillea, folk art
antigua-guatemala: >-
  Acatenango, erupting volcanoes, Lake Atitlán, Spanish schools, chicken buses, Holy Week
  processions, Maya weavers, ruined convents, cacao, homestays
guatemala-city: Tikal, Maya jade, chicken buses, pyramids in the jungle
la-fortuna: >-
  Arenal, Monteverde, hanging bridges, tree frogs, howler monkeys, macaws, butterflies, insects,
  night walks, eco-lodges, zip lines, biodiversity, cacao, Jurassic Park, sloths, red-eyed frogs
san-jose: coffee estates, Tortuguero, nesting turtles, pre-Columbian gold
panama-city: the Canal, ship locks, San Blas, Bocas del Toro, harpy eagles, geisha coffee
san-salvador: pupusas, El Tunco, point breaks, bitcoin
havana: >-
  classic cars, peeling paint, crumbling mansions, the Malecón, Che Guevara, the revolution, Buena
  Vista Social Club, Hemingway, a time warp, faded grandeur, pastel convertibles
san-juan: >-
  bioluminescent bays, glowing water, piña coladas, mofongo, Bad Bunny, El Yunque, blue cobbles,
  Spanish forts, a city beach
punta-cana: all-inclusive resorts, swim-up bars, wristbands, coconut palms, kids' clubs, catamarans
santo-domingo: Columbus, baseball, colmados, the first cathedral of the Americas
montego-bay: >-
  Negril, jerk pits, Red Stripe, Rastas, bamboo rafts, cliff jumping, Ian Fleming, adults-only
  resorts
kingston: >-
  sound systems, dub, ska, Rastas, Blue Mountain coffee, patties, speaker stacks, jerk smoke
nassau: >-
  swimming pigs, the Exumas, pink sand, conch, Junkanoo, Atlantis, water slides, bonefish, shark
  dives
barbados: rum shops, flying fish, fish fries, cricket, Crop Over, Rihanna, sea turtles
saint-lucia: the Pitons, plunge pools, mud baths, cocoa estates, adults-only resorts
aruba: flamingos on the beach, trade winds, divi trees, sun outside the hurricane belt
curacao: Dutch gables, shore dives, Bonaire, blue liqueur, sun outside the hurricane belt
port-of-spain: >-
  J'ouvert, feathered costumes, doubles, roti, scarlet ibises, leatherback turtles, Tobago, liming
cartagena: >-
  flowered balconies, bougainvillea, García Márquez, magical realism, Encanto, cumbia, champeta,
  fruit sellers, emeralds, the Rosario Islands, Tayrona, the Lost City trek
medellin: >-
  eternal spring, Comuna 13, cable cars, Guatapé, Narcos, the flower festival, coffee fincas, wax
  palms, Encanto, Spanish schools, arepas
bogota: the Gold Museum, Botero, a salt cathedral, El Dorado, emeralds, arepas
quito: >-
  the equator, the middle of the world, Cotopaxi, Mindo, hummingbirds, Otavalo, Baños, jungle
  lodges, Spanish schools, gilded churches
cuenca: Panama hats, blue domes, Cajas, eternal spring, Spanish schools
galapagos: >-
  Darwin's finches, evolution, blue-footed boobies, marine iguanas, sea lions, hammerheads,
  albatrosses, fearless animals, endemic species, expedition boats, naturalists, Blue Planet, giant
  tortoises, swimming lizards, animals found nowhere else
lima: >-
  Nikkei cooking, pisco sours, clifftop parks, the Nazca Lines, Huacachina, sandboarding,
  Paddington, raw fish and lime
cusco: >-
  the Inca Trail, Rainbow Mountain, Salkantay, coca tea, ponchos, panpipes, Quechua weavers, a
  citadel in the clouds, guinea pig, shamans, ayahuasca, stone terraces, jungle lodges, The
  Emperor's New Groove, a lost city, llamas, mountaintop ruins, striped mountains
arequipa: Colca Canyon, condors, white stone, picanterías, alpaca wool
la-paz: >-
  the Death Road, Lake Titicaca, cholitas, bowler hats, the Witches' Market, cable cars, a mirror of
  the sky, thin air, salt flats, white salt plains, a giant mirror
san-pedro-de-atacama: >-
  the driest desert, the Valley of the Moon, observatories, moonscapes, Martian landscapes,
  flamingos, salt lagoons, the clearest skies, empty horizons, white salt plains
santiago: carmenère, Valle Nevado, Portillo, Neruda, the Maipo
valparaiso: funiculars, painted hills, Neruda, murals, a working port, sailors
puerto-natales: >-
  Torres del Paine, the W Trek, granite towers, Fitz Roy, Perito Moreno, guanacos, pumas, howling
  wind, blue ice, estancias, refugios, empty horizons
ushuaia: >-
  Tierra del Fuego, the Beagle Channel, the Drake Passage, Shackleton, expedition ships, the
  southernmost city, the seventh continent, albatrosses, lighthouses, the far south, the last town
  before the ice
bariloche: >-
  the Seven Lakes, chocolate shops, Route 40, trout rivers, fly fishing, log cabins, refugios
buenos-aires: >-
  parrillas, Boca Juniors, La Bombonera, Maradona, Messi, Borges, bookshops, polo, yerba mate, dulce
  de leche, midnight dinners, bandoneons, the pampas, estancias, faded grandeur, red meat, close
  embraces, enormous steaks
mendoza: bodegas, Aconcagua, the Uco Valley, vines below the Andes, open-fire cooking, long lunches
puerto-iguazu: >-
  the Devil's Throat, thundering water, spray and rainbows, coatis, butterflies, hundreds of
  waterfalls
montevideo: yerba mate, the Rambla, candombe, tannat, Colonia, Punta del Este
asuncion: tereré, Jesuit missions, the Chaco, harps
rio-de-janeiro: >-
  Copacabana, Ipanema, Christ the Redeemer, Sugarloaf, the Maracanã, sequins and feathers, glitter,
  drums, street parties, favelas, beach volleyball, açaí, a city beach, hang gliding, jiu-jitsu,
  samba schools, a statue with open arms, tiny bikinis
salvador: Bahia, drum troupes, Candomblé, acarajé, moqueca, Afro-Brazilian culture, street parties
sao-paulo: Interlagos, Senna, concrete towers, graffiti, a huge Pride parades, churrasco
florianopolis: forty beaches, sandboarding, oysters, surf camps
brasilia: Niemeyer, concrete curves, a planned city, urban planning, a capital built from scratch
