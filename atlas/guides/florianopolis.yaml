name: Florianópolis
aka: [Florianopolis, Floripa, Santa Catarina Island]
depth: short
country: BR
region: latin-america
timeZone: America/Sao_Paulo
at: [-27.6040, -48.4660]
categories: [beach]
rhythm: beach
tagline: Surf, dunes and oyster villages
expect: >-
  A hilly island over 50 km long, with surf on the ocean side, Azorean fishing villages on the bay and a lagoon in between.
  Roads seize up from Christmas to Carnival, so March and April are easier. Winter is too cool for swimming but brings the mullet season.
highlights: [Sandboarding at Joaquina, The walk to Lagoinha do Leste, Oysters beside their beds]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [4, 6]
climate:
  highC: [29, 30, 29, 27, 24, 22, 21, 22, 23, 25, 27, 28]
  lowC: [22, 22, 21, 19, 16, 14, 13, 14, 15, 18, 19, 21]
  rainDays: [14, 14, 12, 9, 8, 7, 8, 7, 11, 12, 12, 12]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 26, accessMinutes: 10, advice: "A hire car or app rides save long waits at bus interchanges. In summer, reach the beach before nine." }
areas:
  - { name: Lagoa, aka: [Lagoa da Conceição], at: [-27.6040, -48.4600], stay: true, about: "The lagoon village and the eastern beaches." }
  - { name: Centro, at: [-27.5970, -48.5520], about: "The state capital, facing the mainland." }
  - { name: The North, at: [-27.4700, -48.5050], stay: true, about: "Warmer, calmer water and holiday homes." }
  - { name: The South, at: [-27.7400, -48.5200], about: "Forested headlands and fishing coves." }
hubs:
  - { name: Florianópolis Airport, is: airport, code: FLN, at: [-27.6740, -48.5460], by: taxi, minutes: 30, how: "App cars collect from a marked bay outside arrivals." }
  - { name: Rita Maria bus terminal, is: coach, at: [-27.5970, -48.5580], by: taxi, minutes: 30, how: "The road to Lagoa climbs over a steep ridge." }
dishes:
  - { name: oysters, for: meal, about: "Farmed in the bays and served raw or under melted cheese." }
  - { name: sequência de camarão, for: meal, about: "Prawns brought steamed, crumbed and in garlic, one plate after another." }
  - { name: tainha, for: meal, about: "Grey mullet netted from the beach from May to July." }
sights:
  - { name: Joaquina beach and dunes, is: beach, area: Lagoa, at: [-27.6290, -48.4495], fame: 5, minutes: 160, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Boards for both waves and sand", about: "Surf contests are held by the rocks, and sledges are hired on the road in." }
  - { name: Lagoinha do Leste, is: hike, area: The South, at: [-27.7775, -48.5070], fame: 5, minutes: 270, tags: [nature, beach, views], setting: outdoor, price: 0, hours: "07:00-18:00", best: morning, effort: hard, everyDay: true,
      why: "A wild bay that no road reaches", about: "The rocky path from Pântano do Sul takes an hour each way; carry water." }
  - { name: Santo Antônio de Lisboa, is: quarter, area: The North, at: [-27.5075, -48.5195], fame: 4, minutes: 75, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Azorean cottages facing west", about: "Potters and oyster bars surround an 18th-century church." }
  - { name: Praia Mole, is: beach, area: Lagoa, at: [-27.6030, -48.4335], fame: 4, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Soft sand and a young crowd", about: "The shore break is heavy and the water deepens at once." }
  - { name: Costa da Lagoa boat, is: boat, area: Lagoa, at: [-27.6050, -48.4635], fame: 4, minutes: 210, tags: [nature, local-life], setting: outdoor, price: 1, hours: "08:30-18:00", kids: great,
      why: "A water bus to a roadless village", about: "Get off at stop 16 for the waterfall and the fish restaurants." }
  - { name: Public Market, aka: [Mercado Público de Florianópolis], is: market, area: Centro, at: [-27.5974, -48.5530], fame: 4, minutes: 50, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Fr 09:00-18:00; Sa 09:00-14:00", best: morning,
      why: "Fishmongers and courtyard beer", about: "The yellow halls stood on the quay until the bay was filled in." }
  - { name: Hercílio Luz Bridge, is: landmark, area: Centro, at: [-27.5938, -48.5635], fame: 4, minutes: 40, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Walk a 1926 span to the mainland", about: "It hangs from steel eyebars and reopened in 2019 after decades shut." }
  - { name: Ribeirão da Ilha, is: quarter, area: The South, at: [-27.7170, -48.5630], fame: 3, minutes: 60, tags: [history, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "One street of oyster growers", about: "Lines of buoys stretch out behind the painted house fronts." }
  - { name: Projeto Tamar, is: aquarium, area: Lagoa, at: [-27.5720, -48.4280], fame: 3, minutes: 60, tags: [animals, science], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "Sea turtles at eye level", about: "The conservation charity's tanks are a block from Barra da Lagoa beach." }
  - { name: São José da Ponta Grossa Fort, is: castle, area: The North, at: [-27.4315, -48.5180], fame: 3, minutes: 50, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Portuguese ramparts of 1740", about: "The Spanish took the island anyway by landing out of range." }
  - { name: Jurerê Beach, is: beach, area: The North, at: [-27.4370, -48.4980], fame: 3, minutes: 140, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Flat water and showy beach clubs", about: "The eastern end is the more ordinary and affordable." }
  - { name: Centrinho da Lagoa, is: nightlife, area: Lagoa, at: [-27.6040, -48.4665], fame: 2, minutes: 80, tags: [nightlife, music], setting: mixed, price: 0, hours: "18:00-24:00", best: evening,
      why: "Surfers' bars by the bridge", about: "Guitarists play to pavement tables through most of the year." }
eateries:
  - { name: Ostradamus, area: The South, at: [-27.7150, -48.5620], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-22:30; Su 12:00-17:00", why: "Oysters a dozen ways on a pier" }
  - { name: Bar do Arante, area: The South, at: [-27.7825, -48.5080], cuisine: [seafood], price: 2, serves: [lunch], hours: "11:30-18:00", why: "Fish amid thousands of paper notes" }
  - { name: Box 32, area: Centro, at: [-27.5975, -48.5528], cuisine: [brazilian], price: 2, serves: [lunch, snack], hours: "Mo-Fr 11:00-19:00; Sa 11:00-15:00", why: "Prawn pastéis and house cachaça" }
  - { name: Bar do Boni, area: Lagoa, at: [-27.6050, -48.4440], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-21:00", why: "Fried snacks at the lagoon's edge" }
