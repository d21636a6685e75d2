name: Paphos
aka: [Pafos]
depth: short
country: CY
region: europe
timeZone: Asia/Nicosia
at: [34.7570, 32.4150]
categories: [beach]
rhythm: beach
tagline: Roman mosaics beside a warm sea
expect: >-
  Paphos is a package resort built around the ruins of Roman Cyprus's capital, with a quieter market town on the hill behind.
  The shore in town is mostly rock, and better beaches and wild country lie to the north. Winters are mild enough for walking; in summer the sites are scorching by ten.
highlights: [Greek myths on villa floors, Sunset at Aphrodite's Rock, A meze of twenty dishes]
bestMonths: [4, 5, 6, 9, 10, 11]
nights: [3, 6]
climate:
  highC: [17, 17, 19, 22, 25, 28, 30, 31, 29, 27, 23, 19]
  lowC: [8, 8, 9, 12, 15, 18, 21, 21, 19, 17, 13, 10]
  rainDays: [10, 8, 6, 4, 1, 0, 0, 0, 1, 3, 5, 9]
closingDays: Jan 1,Dec 25 off
transport: { mode: car, kmh: 35, accessMinutes: 8, advice: "Buses from the harbour station serve the upper town, the tombs and Coral Bay. Hire a car for the rest, and drive on the left." }
areas:
  - { name: Kato Paphos, at: [34.7570, 32.4120], stay: true, about: "Hotels and ruins around the harbour." }
  - { name: Ktima, at: [34.7770, 32.4210], about: "The upper town, where residents shop and eat." }
  - { name: Pegeia, at: [34.8800, 32.3550], stay: true, about: "Banana groves and bays on the way to the Akamas." }
  - { name: Kouklia, at: [34.6900, 32.5950], about: "Aphrodite's stretch of chalk coast to the south-east." }
hubs:
  - { name: Paphos Airport, is: airport, code: PFO, at: [34.7115, 32.4890], by: taxi, minutes: 20, how: "Take a taxi, or bus 612 to the harbour." }
dishes:
  - { name: meze, for: meal, about: "Dips, grills and stews that keep coming for two hours." }
  - { name: kleftiko, for: meal, about: "Lamb sealed in a clay oven until it falls apart." }
  - { name: grilled halloumi, for: snack, diets: [vegetarian], about: "Salty, minted cheese tucked into pitta." }
sights:
  - { name: Paphos Archaeological Park, aka: [Paphos Mosaics, Nea Paphos], is: ruins, area: Kato Paphos, at: [34.7562, 32.4078], fame: 5, minutes: 135, tags: [history, art], setting: outdoor, price: 1, hours: "08:30-17:00; Apr 16-Sep 15 08:30-19:30", best: morning, effort: moderate,
      why: "Dionysus and Theseus in tiny stones", about: "Roman villas with their floors in place spread over a headland." }
  - { name: Tombs of the Kings, is: ruins, area: Kato Paphos, at: [34.7750, 32.4070], fame: 5, minutes: 80, tags: [history, architecture], setting: outdoor, price: 1, hours: "08:30-17:00; Apr 16-Sep 15 08:30-19:30", kids: great, effort: moderate,
      why: "Pillared courtyards cut down into rock", about: "Officials of the Ptolemies, not kings, were buried in these sunken houses." }
  - { name: Aphrodite's Rock, aka: [Petra tou Romiou], is: viewpoint, area: Kouklia, at: [34.6641, 32.6271], fame: 5, minutes: 50, tags: [views, beach, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, best: sunset,
      why: "Where the goddess came out of the foam", about: "Sea stacks off a pebble beach with a strong undertow." }
  - { name: Paphos Castle, is: castle, area: Kato Paphos, at: [34.7537, 32.4070], fame: 4, minutes: 30, tags: [history, views], setting: mixed, price: 1, hours: "08:30-17:00", kids: great,
      why: "A squat fort guarding the fishing boats", about: "The Ottomans rebuilt it and the British kept salt in it." }
  - { name: Coral Bay, is: beach, area: Pegeia, at: [34.8540, 32.3695], fame: 4, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The best sand near town", about: "A gently shelving crescent with lifeguards in season." }
  - { name: Avakas Gorge, is: hike, area: Pegeia, at: [34.9205, 32.3380], fame: 4, minutes: 120, tags: [nature, adventure], setting: outdoor, price: 0, hours: "Apr-Nov 07:00-18:00", effort: hard,
      why: "Wade up a slot in the limestone", about: "A dirt road leads to a slippery stream walk, unsafe after rain." }
  - { name: St Paul's Pillar, aka: [Agia Kyriaki Chrysopolitissa], is: ruins, area: Kato Paphos, at: [34.7579, 32.4143], fame: 3, minutes: 30, tags: [religion, history], setting: outdoor, price: 0, hours: "08:30-17:00",
      why: "A small church inside a vast ruined one", about: "Tradition says the apostle was flogged at one of the column stumps." }
  - { name: Paphos Archaeological Museum, is: museum, area: Ktima, at: [34.7720, 32.4303], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00",
      why: "Clay hot-water bottles shaped to the body", about: "District finds run from cross-shaped idols to a Roman surgeon's kit." }
  - { name: Sanctuary of Aphrodite, aka: [Palaepaphos], is: ruins, area: Kouklia, at: [34.7072, 32.5742], fame: 3, minutes: 60, tags: [history], setting: mixed, price: 1, hours: "08:30-17:00",
      why: "The goddess was a black stone", about: "It is displayed in a Crusader manor beside the scant temple remains." }
  - { name: Agios Neophytos Monastery, is: church, area: Pegeia, at: [34.8467, 32.4455], fame: 3, minutes: 50, tags: [religion, art], setting: indoor, price: 1, hours: "09:00-13:00,14:00-16:00",
      why: "A hermit's cave covered in frescoes", about: "The saint dug his own cell and tomb in the cliff in 1159." }
  - { name: Harbour promenade, is: quarter, area: Kato Paphos, at: [34.7555, 32.4115], fame: 3, minutes: 45, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "An after-dinner walk by the water", about: "A level path passes cafés and modern sculptures towards the floodlit fort." }
eateries:
  - { name: Hondros, area: Kato Paphos, at: [34.7568, 32.4122], cuisine: [cypriot], price: 2, serves: [lunch, dinner], hours: "12:00-22:30", why: "Kleftiko under a vine since 1953" }
  - { name: Laona, area: Ktima, at: [34.7773, 32.4203], cuisine: [cypriot], price: 1, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 11:00-15:30", why: "Home-style pots near the old market" }
  - { name: Theo's, area: Kato Paphos, at: [34.7550, 32.4075], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "Fish meze on the harbour" }
