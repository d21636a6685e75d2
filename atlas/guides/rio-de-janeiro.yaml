name: Rio de Janeiro
aka: [Rio, Río de Janeiro]
depth: full
country: BR
region: latin-america
timeZone: America/Sao_Paulo
at: [-22.9760, -43.1900]
categories: [city, beach]
tagline: Granite peaks, surf and samba
expect: >-
  Rio is threaded between forested mountains and the sea, and its beaches are the public squares.
  Phone snatching and mugging are common, so carry little, keep off the sand at night and avoid the business district when it empties on Sundays.
  Do not follow a map app into a favela.
  Summer is hot and stormy, cloud often hides the summits, and prices multiply at New Year and Carnival.
highlights:
  - The cog train up to Christ the Redeemer
  - Lights coming on below Sugarloaf
  - Applauding the sunset at Arpoador
  - A samba circle in the old port
  - Feijoada in Santa Teresa
bestMonths: [4, 5, 6, 7, 8, 9, 10]
nights: [4, 6]
climate:
  highC: [31, 32, 30, 29, 27, 26, 25, 26, 26, 27, 28, 30]
  lowC: [24, 24, 24, 22, 20, 19, 18, 19, 19, 21, 22, 23]
  rainDays: [11, 8, 9, 8, 7, 5, 5, 5, 7, 9, 10, 11]
closingDays: Jan 1,Dec 25 off
transport:
  mode: taxi
  kmh: 21
  accessMinutes: 8
  advice: >-
    The metro is clean and quick from Ipanema and Copacabana to the centre, and takes bank cards at the gate.
    Use app taxis for Urca, the hills and any journey after dark. City buses are fast, confusing and best left alone.
  links:
    - [Copacabana, Centro, metro, 30]
    - [Ipanema, Centro, metro, 38]
    - [Botafogo, Centro, metro, 25]
    - [Copacabana, Urca, taxi, 22]
    - [Copacabana, Botafogo, metro, 20]
    - [Copacabana, Jardim Botânico, taxi, 25]
    - [Cosme Velho, Copacabana, taxi, 30]
    - [Cosme Velho, Botafogo, taxi, 22]
    - [Cosme Velho, Jardim Botânico, taxi, 22]
    - [Cosme Velho, Santa Teresa, taxi, 22]
    - [Santa Teresa, Centro, taxi, 18]
    - [Santa Teresa, Lapa, taxi, 14]
    - [Tijuca Forest, Copacabana, taxi, 50]
    - [Tijuca Forest, Ipanema, taxi, 45]
    - [Tijuca Forest, Jardim Botânico, taxi, 35]
    - [Niterói, Centro, ferry, 50]
    - [Niterói, Lapa, ferry, 60]
    - [Niterói, Santa Teresa, ferry, 70]
    - [Niterói, Botafogo, ferry, 70]
    - [Niterói, Urca, ferry, 75]
    - [Niterói, Copacabana, ferry, 80]
    - [Niterói, Ipanema, ferry, 85]
    - [Niterói, Cosme Velho, taxi, 55]
    - [Niterói, Jardim Botânico, taxi, 60]
    - [Niterói, Maracanã, taxi, 45]
    - [Niterói, Tijuca Forest, taxi, 70]
    - [Niterói, São Conrado, taxi, 75]
areas:
  - { name: Copacabana, aka: [Leme], at: [-22.9720, -43.1850], stay: true,
      about: "A dense wall of flats and hotels at every price along a four-kilometre beach." }
  - { name: Ipanema, aka: [Leblon], at: [-22.9845, -43.2060], stay: true,
      about: "Leafy, richer streets between the ocean and the lagoon." }
  - { name: Botafogo, aka: [Flamengo, Catete], at: [-22.9380, -43.1790], stay: true,
      about: "Bayside districts on the metro, with good bars and no swimming." }
  - { name: Urca, at: [-22.9510, -43.1650],
      about: "A calm enclave of houses and barracks under Sugarloaf." }
  - { name: Centro, aka: [Port Zone], at: [-22.9020, -43.1800],
      about: "Colonial churches among office towers, best on a weekday." }
  - { name: Lapa, at: [-22.9130, -43.1810],
      about: "Peeling mansions that turn into dance halls at night." }
  - { name: Santa Teresa, at: [-22.9210, -43.1870],
      about: "A cobbled ridge of villas and studios." }
  - { name: Cosme Velho, at: [-22.9410, -43.1980],
      about: "The valley from which the Corcovado railway starts." }
  - { name: Jardim Botânico, aka: [Lagoa, Gávea], at: [-22.9660, -43.2190],
      about: "Gardens between the lagoon and the forest." }
  - { name: Maracanã, aka: [São Cristóvão], at: [-22.9060, -43.2250],
      about: "The near north side, home to the stadium and the emperors' park." }
  - { name: Tijuca Forest, at: [-22.9650, -43.2650],
      about: "Replanted rainforest on the mountains in the middle of the city." }
  - { name: São Conrado, at: [-23.0000, -43.2680],
      about: "A beach beyond the Dois Irmãos peaks." }
  - { name: Niterói, at: [-22.9070, -43.1250],
      about: "The city on the other side of Guanabara Bay." }
hubs:
  - { name: Galeão International Airport, aka: [Tom Jobim Airport], is: airport, code: GIG, at: [-22.8135, -43.2490], by: taxi, minutes: 50,
      how: "Take an app car or a prepaid taxi from the desks, and allow twice as long in the rush hour." }
  - { name: Santos Dumont Airport, is: airport, code: SDU, at: [-22.9110, -43.1670], by: taxi, minutes: 25,
      how: "The domestic airport is beside the centre, with a tram to Cinelândia metro." }
  - { name: Rio coach station, aka: [Rodoviária Novo Rio], is: coach, at: [-22.8990, -43.2095], by: taxi, minutes: 35,
      how: "Arrange a taxi inside the terminal and do not walk in the streets round it." }
dishes:
  - { name: feijoada, for: meal, about: "Black beans stewed with salted pork, served with rice, greens and orange." }
  - { name: picanha, for: meal, diets: [gluten-free], about: "Rump cap grilled with its fat and coarse salt." }
  - { name: moqueca, for: meal, about: "Fish simmered in a clay pot with coconut milk and palm oil." }
  - { name: pão de queijo, for: snack, diets: [gluten-free], about: "Chewy cheese puffs made with cassava starch." }
  - { name: açaí, for: snack, diets: [vegetarian, vegan], about: "Frozen purple palm berry, spooned from a cup at corner juice bars." }
  - { name: a caipirinha, for: drink, about: "Cane spirit muddled with lime and sugar, stronger than it tastes." }
sights:
  - { name: Christ the Redeemer, aka: [Cristo Redentor, Corcovado, Trem do Corcovado], is: landmark, area: Cosme Velho, at: [-22.9406, -43.1985], fame: 5, minutes: 160, tags: [views, religion, architecture], setting: outdoor, price: 2, hours: "08:00-18:00", best: morning, kids: great, daylight: true, everyDay: true, book: advised,
      why: "The statue, and all Rio beneath it", about: "A cog railway climbs from Cosme Velho through forest to the 30-metre figure of 1931.", tip: "Look at the summit before you go: in cloud you will see nothing." }
  - { name: Sugarloaf Mountain, aka: [Pão de Açúcar, Sugarloaf Cable Car], is: viewpoint, area: Urca, at: [-22.9555, -43.1670], fame: 5, minutes: 150, tags: [views, nature], setting: outdoor, price: 3, hours: "08:30-20:00", best: sunset, kids: great, everyDay: true, book: advised,
      why: "Two cable cars to a dome in the bay", about: "Glass cabins swing up by way of Morro da Urca to 396 metres." }
  - { name: Copacabana Beach, aka: [Praia de Copacabana], is: beach, area: Copacabana, at: [-22.9715, -43.1825], fame: 5, minutes: 110, tags: [beach, local-life, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wave-pattern paving and beach football", about: "Kiosks line the promenade, and vendors bring chairs, iced mate and grilled cheese to you.", tip: "Currents are strong, so heed the red flags. Check the amount on any card machine." }
  - { name: Ipanema Beach, aka: [Praia de Ipanema], is: beach, area: Ipanema, at: [-22.9870, -43.2050], fame: 5, minutes: 140, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The beach under the Two Brothers", about: "Each numbered lifeguard post has its own crowd, with families towards Leblon." }
  - { name: Selarón Steps, aka: [Escadaria Selarón], is: landmark, area: Lapa, at: [-22.9153, -43.1792], fame: 4, minutes: 35, tags: [art], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true, effort: moderate,
      why: "One man's staircase of tiles", about: "A Chilean painter spent over twenty years covering 215 steps with pieces sent from around the world." }
  - { name: Arpoador, aka: [Pedra do Arpoador], is: viewpoint, area: Ipanema, at: [-22.9900, -43.1912], fame: 4, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The rock where sunsets get applause", about: "A low headland with surfers on one side and the length of Ipanema ahead." }
  - { name: Rio Botanical Garden, aka: [Jardim Botânico], is: garden, area: Jardim Botânico, at: [-22.9680, -43.2235], fame: 4, minutes: 110, tags: [nature, animals], setting: outdoor, price: 2, hours: "08:00-17:00; We 11:00-17:00", kids: great,
      why: "Toucans above an avenue of palms", about: "Founded in 1808, it has giant water lilies, an orchid house and visiting monkeys." }
  - { name: Parque Lage, is: park, area: Jardim Botânico, at: [-22.9608, -43.2118], fame: 3, minutes: 55, tags: [nature, architecture], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Grottoes in the forest under Corcovado", about: "Paths wind round an Italianate mansion that a shipowner built for his opera-singer wife.", tip: "The house and its courtyard pool may be closed for restoration." }
  - { name: Santa Teresa streets, aka: [Largo dos Guimarães], is: quarter, area: Santa Teresa, at: [-22.9215, -43.1860], fame: 4, minutes: 70, tags: [local-life, art, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Faded villas along the tram line", about: "Craft shops and lunch places gather between two small squares; keep to the busy main street." }
  - { name: Santa Teresa tram, aka: [Bonde de Santa Teresa], is: ride, area: Centro, at: [-22.9100, -43.1787], fame: 3, minutes: 70, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-16:30", kids: great,
      why: "An open tram across an aqueduct", about: "Yellow cars cross the top of the Lapa arches and grind up the hill." }
  - { name: Maracanã Stadium, aka: [Estádio do Maracanã], is: stadium, area: Maracanã, at: [-22.9121, -43.2302], fame: 4, minutes: 80, tags: [sport], setting: mixed, price: 2, hours: "09:00-16:30", kids: great,
      why: "The ground of two World Cup deciders", about: "The tour passes players' footprints and the dressing rooms, and ends early on match days." }
  - { name: Museum of Tomorrow, aka: [Museu do Amanhã], is: museum, area: Centro, at: [-22.8945, -43.1800], fame: 4, minutes: 95, tags: [science, architecture], setting: indoor, price: 1, hours: "Th-Tu 10:00-18:00", kids: great,
      why: "Calatrava's white skeleton on a pier", about: "Wraparound films and screens ask what people are doing to the planet." }
  - { name: Royal Portuguese Reading Room, aka: [Real Gabinete Português de Leitura], is: landmark, area: Centro, at: [-22.9054, -43.1822], fame: 4, minutes: 25, tags: [architecture], setting: indoor, price: 0, hours: "Mo-Fr 10:00-17:00",
      why: "Three storeys of books under glass", about: "Portuguese immigrants built this carved neo-Manueline library in the 1880s." }
  - { name: São Bento Monastery, aka: [Mosteiro de São Bento], is: church, area: Centro, at: [-22.8970, -43.1780], fame: 3, minutes: 35, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 08:30-17:00; Su 11:30-17:00",
      why: "A sober front on a cave of gilt", about: "The Benedictines' 17th-century church stands on a knoll over the port, and beachwear is refused." }
  - { name: Metropolitan Cathedral, aka: [Catedral Metropolitana, Rio de Janeiro Cathedral], is: church, area: Lapa, at: [-22.9108, -43.1807], fame: 3, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00; Su 12:00-17:00",
      why: "A concrete cone lit by coloured glass", about: "Four windows rise 64 metres from the floor to a cross-shaped skylight." }
  - { name: Theatro Municipal, is: landmark, area: Centro, at: [-22.9090, -43.1765], fame: 3, minutes: 55, tags: [architecture, music], setting: indoor, price: 1, hours: "Tu,Th,Fr 11:00-11:55,14:00-14:55; Sa 11:00-11:55", book: advised,
      why: "The Paris Opéra, tropical edition", about: "A few guided tours a day show the onyx staircase and the Assyrian room of 1909." }
  - { name: Rio Scenarium, is: nightlife, area: Lapa, at: [-22.9083, -43.1840], fame: 4, minutes: 150, tags: [music, nightlife], setting: indoor, price: 2, hours: "Th-Sa 19:00-01:00", best: evening, kids: no,
      why: "Live samba among antique props", about: "Three floors of clocks, bicycles and mirrors look down on a dance floor that welcomes beginners." }
  - { name: Pedra do Sal, is: nightlife, area: Centro, at: [-22.8980, -43.1853], fame: 3, minutes: 100, tags: [music, nightlife, history], setting: outdoor, price: 0, hours: "Mo,Fr-Su 19:00-24:00", best: evening, kids: no,
      why: "A street party where samba grew up", about: "Crowds sit on steps cut by enslaved salt porters, and Monday is the traditional night.", tip: "The crush suits pickpockets. Come and go by taxi." }
  - { name: Bip Bip, is: nightlife, area: Copacabana, at: [-22.9808, -43.1905], fame: 2, minutes: 80, tags: [music, local-life], setting: mixed, price: 0, hours: "Tu-Th,Su 20:00-23:30", best: evening, kids: dull,
      why: "Musicians inside, audience on the kerb", about: "At this cupboard of a bar you fetch your own beer, keep quiet and click fingers instead of clapping." }
  - { name: Valongo Wharf, aka: [Cais do Valongo], is: ruins, area: Centro, at: [-22.8971, -43.1874], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The Americas' largest slave landing", about: "Hundreds of thousands of Africans were brought ashore at these stones, uncovered in 2011." }
  - { name: Kobra mural, aka: [Etnias, Boulevard Olímpico], is: landmark, area: Centro, at: [-22.8940, -43.1875], fame: 3, minutes: 25, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Five giant faces on a dock wall", about: "Eduardo Kobra painted an Indigenous person from each continent for the 2016 Olympics." }
  - { name: Rio Art Museum, aka: [Museu de Arte do Rio, MAR], is: gallery, area: Centro, at: [-22.8967, -43.1820], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu,Th-Su 11:00-18:00",
      why: "The city's story, told by its artists", about: "A palace and a former bus station under one rippling roof give much space to Afro-Brazilian work." }
  - { name: AquaRio, is: aquarium, area: Centro, at: [-22.8932, -43.1925], fame: 3, minutes: 90, tags: [animals], setting: indoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "A shark tunnel for a rainy day", about: "A big marine aquarium inside an old dockside cold store." }
  - { name: CCBB, aka: [Centro Cultural Banco do Brasil], is: gallery, area: Centro, at: [-22.9010, -43.1765], fame: 2, minutes: 65, tags: [art, architecture], setting: indoor, price: 0, hours: "We-Mo 09:00-20:00",
      why: "Free exhibitions under a bank's dome", about: "Major touring shows come here, opposite the Candelária church." }
  - { name: Copacabana Fort, aka: [Forte de Copacabana], is: castle, area: Copacabana, at: [-22.9863, -43.1880], fame: 3, minutes: 60, tags: [history, views], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Krupp guns and the full sweep of sand", about: "Café tables line the approach to a concrete battery of 1914." }
  - { name: Cláudio Coutinho trail, aka: [Pista Cláudio Coutinho, Praia Vermelha], is: nature, area: Urca, at: [-22.9540, -43.1635], fame: 3, minutes: 60, tags: [nature, animals, beach], setting: outdoor, price: 0, hours: "06:00-18:00", kids: great, everyDay: true,
      why: "Marmosets at the foot of Sugarloaf", about: "A paved shore path on army land starts from a small, reddish beach." }
  - { name: Urca sea wall, aka: [Mureta da Urca], is: viewpoint, area: Urca, at: [-22.9440, -43.1620], fame: 3, minutes: 50, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Cold beer on a wall by the bay", about: "People carry bottles across the road and watch the sun go down behind Corcovado." }
  - { name: Mirante Dona Marta, is: viewpoint, area: Cosme Velho, at: [-22.9450, -43.1963], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "08:00-17:00", daylight: true,
      why: "Christ on one side, Sugarloaf opposite", about: "A lookout at 360 metres that often stays below the cloud.", tip: "Do not walk up: take a taxi and pay the driver to wait." }
  - { name: Tijuca National Park, aka: [Floresta da Tijuca, Cascatinha Taunay], is: hike, area: Tijuca Forest, at: [-22.9625, -43.2745], fame: 3, minutes: 170, tags: [nature, animals, adventure], setting: outdoor, price: 0, hours: "08:00-17:00", effort: moderate,
      why: "Waterfalls and coatis inside the city", about: "Coffee estates were replanted from 1861 to save the water supply, and marked trails start at Alto da Boa Vista.", tip: "There is little phone signal, so arrange the ride back first." }
  - { name: Vista Chinesa, is: viewpoint, area: Tijuca Forest, at: [-22.9732, -43.2495], fame: 2, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "Mo-Fr 08:00-17:00", daylight: true,
      why: "A pagoda over the lagoon", about: "A roadside pavilion in the forest, on a route that is kept for cyclists at weekends." }
  - { name: Rodrigo de Freitas Lagoon, aka: [Lagoa Rodrigo de Freitas], is: park, area: Jardim Botânico, at: [-22.9730, -43.2165], fame: 3, minutes: 70, tags: [nature, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A flat cycle with capybaras", about: "A 7.5-kilometre path passes rowing clubs, kiosks and swan pedalos." }
  - { name: Flamengo Park, aka: [Aterro do Flamengo], is: park, area: Botafogo, at: [-22.9290, -43.1720], fame: 2, minutes: 55, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Burle Marx's gardens along the bay", about: "Reclaimed land planted with thousands of trees, liveliest on Sundays when its roads close." }
  - { name: Museum of Modern Art, aka: [MAM Rio], is: gallery, area: Centro, at: [-22.9137, -43.1718], fame: 2, minutes: 65, tags: [art, architecture], setting: indoor, price: 1, hours: "We-Su 10:00-18:00", kids: dull,
      why: "Brazilian modernism on concrete ribs", about: "Affonso Reidy hung the galleries from a row of frames so that the park runs underneath." }
  - { name: Niterói Contemporary Art Museum, aka: [MAC Niterói], is: gallery, area: Niterói, at: [-22.9078, -43.1259], fame: 3, minutes: 60, tags: [architecture, views, art], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Niemeyer's flying saucer", about: "A red ramp curls up to a ring of windows whose view of Rio beats the exhibits." }
  - { name: Ipanema Hippie Fair, aka: [Feira Hippie de Ipanema], is: market, area: Ipanema, at: [-22.9852, -43.1978], fame: 2, minutes: 50, tags: [shopping, food], setting: outdoor, price: 0, hours: "Su 09:00-17:00", best: morning,
      why: "Sunday crafts and Bahian fritters", about: "Leatherworkers and painters have filled Praça General Osório since 1968." }
  - { name: Glória street market, aka: [Feira da Glória], is: market, area: Lapa, at: [-22.9185, -43.1765], fame: 2, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "Su 08:00-15:00", best: morning,
      why: "Tropical fruit and cane juice", about: "The city's biggest weekly food market often ends in a samba session." }
  - { name: São Cristóvão Fair, aka: [Feira de São Cristóvão], is: market, area: Maracanã, at: [-22.8977, -43.2207], fame: 2, minutes: 100, tags: [food, music, local-life], setting: mixed, price: 1, hours: "Fr,Sa 10:00-24:00; Su 10:00-20:00",
      why: "Forró dancing and sun-dried beef", about: "Migrants from the north-east run hundreds of stalls and two stages inside an oval pavilion." }
  - { name: Hang-gliding at São Conrado, is: activity, area: São Conrado, at: [-23.0005, -43.2690], fame: 2, minutes: 120, tags: [adventure, views], setting: outdoor, price: 4, hours: "08:00-16:00", best: morning, book: required, kids: no, effort: moderate, daylight: true,
      why: "Run off a ramp, land on the beach", about: "Licensed tandem pilots meet at the flying club and launch from Pedra Bonita when the wind allows." }
eateries:
  - { name: Confeitaria Colombo, area: Centro, at: [-22.9052, -43.1787], cuisine: [cafe], price: 2, serves: [lunch, snack], hours: "Mo-Fr 11:00-18:00; Sa 10:00-16:00",
      why: "Pastries among Belgian mirrors" }
  - { name: Angu do Gomes, area: Centro, at: [-22.8977, -43.1840], cuisine: [brazilian], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 11:00-22:00",
      why: "Cornmeal and stew by the old port" }
  - { name: Nova Capela, area: Lapa, at: [-22.9128, -43.1828], cuisine: [portuguese, brazilian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-23:30",
      why: "Roast kid with broccoli rice" }
  - { name: Bar do Mineiro, area: Santa Teresa, at: [-22.9213, -43.1885], cuisine: [brazilian], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:00-22:00",
      why: "Feijoada on any day it is open" }
  - { name: Aprazível, area: Santa Teresa, at: [-22.9250, -43.1875], cuisine: [brazilian], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 12:00-22:00; Su 12:00-18:00", book: advised,
      why: "Thatched tables in a hillside garden" }
  - { name: Café Lamas, area: Botafogo, at: [-22.9345, -43.1778], cuisine: [brazilian], price: 2, serves: [lunch, dinner], hours: "11:00-23:30",
      why: "Steaks and bow ties since 1874" }
  - { name: Fogo de Chão Botafogo, area: Botafogo, at: [-22.9487, -43.1800], cuisine: [steakhouse], price: 4, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "Endless skewers facing Sugarloaf" }
  - { name: Bar Urca, area: Urca, at: [-22.9437, -43.1612], cuisine: [seafood, brazilian], price: 2, serves: [lunch, dinner, snack], hours: "11:00-21:00; Su 11:00-19:00",
      why: "Prawn pies to take to the sea wall" }
  - { name: Cervantes, area: Copacabana, at: [-22.9627, -43.1755], cuisine: [sandwiches], price: 1, serves: [lunch, dinner], hours: "Tu-Su 12:00-24:00",
      why: "Pork and pineapple sandwiches" }
  - { name: Churrascaria Palace, area: Copacabana, at: [-22.9668, -43.1783], cuisine: [steakhouse], price: 4, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Meat carved at the table since 1951" }
  - { name: Adega Pérola, area: Copacabana, at: [-22.9668, -43.1872], cuisine: [portuguese, seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 11:30-24:00",
      why: "A long counter of marinated things" }
  - { name: Galeto Sat's, area: Copacabana, at: [-22.9630, -43.1758], cuisine: [brazilian], price: 1, serves: [lunch, dinner], hours: "12:00-03:00",
      why: "Charcoal chicken into the small hours" }
  - { name: Garota de Ipanema, area: Ipanema, at: [-22.9855, -43.2028], cuisine: [brazilian], price: 2, serves: [lunch, dinner], hours: "11:30-24:00",
      why: "Sizzling picanha where the girl passed" }
  - { name: Casa da Feijoada, area: Ipanema, at: [-22.9858, -43.1968], cuisine: [brazilian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "The bean feast with every trimming" }
  - { name: Zazá Bistrô Tropical, area: Ipanema, at: [-22.9855, -43.2050], cuisine: [brazilian, asian], price: 3, serves: [dinner], diets: [vegetarian], hours: "18:30-23:30", book: advised,
      why: "Curries on cushions in a blue house" }
  - { name: Polis Sucos, area: Ipanema, at: [-22.9840, -43.2070], cuisine: [juice-bar], price: 1, serves: [breakfast, snack], diets: [vegetarian, vegan], hours: "08:00-22:00", kids: great,
      why: "Juices from fruit you cannot name" }
  - { name: Jobi, area: Ipanema, at: [-22.9850, -43.2268], cuisine: [brazilian], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-02:00",
      why: "Leblon's draught beer and cod balls" }
  - { name: Vegetariano Social Clube, area: Ipanema, at: [-22.9815, -43.2238], cuisine: [vegetarian], price: 2, serves: [lunch], diets: [vegetarian, vegan], hours: "12:00-17:00",
      why: "Feijoada with smoked tofu" }
  - { name: Braseiro da Gávea, area: Jardim Botânico, at: [-22.9742, -43.2268], cuisine: [brazilian], price: 2, serves: [lunch, dinner], hours: "12:00-23:30",
      why: "Sausage and steak to share" }
dayTrips:
  - name: Petrópolis
    at: [-22.5080, -43.1770]
    by: bus
    minutes: 120
    around: taxi
    how: "Coaches leave the main coach station about every half hour, and end at a terminal a taxi ride from the centre."
    about: "The emperor's cool summer capital in the mountains."
    sights:
      - { name: Imperial Museum, aka: [Museu Imperial], is: palace, at: [-22.5080, -43.1752], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
          why: "Brazil's crown, seen in felt slippers", about: "Pedro II's pink palace displays the regalia and the pen that abolished slavery." }
      - { name: Petrópolis Cathedral, is: church, at: [-22.5052, -43.1790], fame: 3, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 08:30-17:00; Su 13:00-17:00",
          why: "The last emperor's tomb", about: "A French Gothic spire closes a canal avenue of coffee barons' houses." }
      - { name: Santos Dumont House, is: museum, at: [-22.5100, -43.1830], fame: 2, minutes: 35, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-17:00",
          why: "An aviator's eccentric chalet", about: "Its stairs are cut so that you must start on the right foot." }
  - name: Prainha and Guaratiba
    at: [-23.0410, -43.5050]
    by: car
    minutes: 75
    around: car
    how: "Hire a car or a driver for the day, since there is no bus to the beaches and little signal."
    about: "The undeveloped coast at the western end of the city."
    sights:
      - { name: Sítio Roberto Burle Marx, is: garden, at: [-23.0235, -43.5465], fame: 3, minutes: 105, tags: [nature, art], setting: outdoor, price: 1, hours: "Tu-Sa 09:30-11:15,13:30-15:15", book: required, effort: moderate,
          why: "A landscape designer's own laboratory", about: "Guided walks pass 3,500 tropical species on the way to his house and studio." }
      - { name: Prainha, is: beach, at: [-23.0410, -43.5055], fame: 3, minutes: 130, tags: [beach, nature], setting: outdoor, price: 0, hours: "24/7",
          why: "A surfers' cove backed by forest", about: "Not one tower block is visible from this short, steep beach." }
  - name: Paquetá
    at: [-22.7620, -43.1075]
    by: ferry
    minutes: 100
    around: taxi
    how: "Ferries from Praça XV take about an hour and run only every hour or two."
    about: "A car-free island in the bay, with sandy streets and water unfit for swimming."
    sights:
      - { name: Paquetá by bicycle, aka: [Paquetá Island], is: activity, at: [-22.7620, -43.1075], fame: 3, minutes: 110, tags: [local-life, views], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
          why: "Pedal past villas and a baobab", about: "Hire shops by the pier rent bicycles and family carts for the flat circuit." }
      - { name: Darke de Mattos Park, is: park, at: [-22.7680, -43.1120], fame: 2, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "Tu-Su 08:00-17:00",
          why: "Old trees and a lookout on the bay", about: "A former estate at the south end, with tunnels dug for china clay." }
