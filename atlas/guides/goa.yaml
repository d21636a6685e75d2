name: Goa
aka: [Panaji, Panjim]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [15.5180, 73.7680]
categories: [beach]
rhythm: beach
tagline: White churches behind the palms
expect: "Four and a half centuries of Portuguese rule left Goa with baroque churches and vinegar in its curries. The northern beaches are loud and built up, the southern ones quieter and far apart. From June to September the shacks come down and the sea is closed to swimmers."
highlights: [The churches of Old Goa, Fish curry at a beach shack, Painted lanes in Fontainhas]
bestMonths: [1, 2, 3, 11, 12]
nights: [4, 7]
climate:
  highC: [32, 32, 32, 33, 34, 31, 29, 29, 30, 32, 33, 33]
  lowC: [20, 21, 23, 25, 27, 25, 24, 24, 24, 24, 23, 21]
  rainDays: [0, 0, 0, 1, 3, 22, 26, 24, 13, 6, 2, 0]
transport: { mode: taxi, kmh: 26, accessMinutes: 10, advice: "Taxis are dear by Indian standards, so agree a day rate or use the GoaMiles app. Scooters need a motorcycle licence and a helmet.", links: [[North coast, Palolem, taxi, 130], [Panaji, Palolem, taxi, 105], [Old Goa, Palolem, taxi, 110], [North coast, Ponda, taxi, 75]] }
areas:
  - { name: North coast, aka: [Candolim, Calangute, Anjuna], at: [15.5500, 73.7570], stay: true, about: "The resort strip from Aguada to Vagator." }
  - { name: Panaji, aka: [Panjim], at: [15.4980, 73.8290], stay: true, about: "The small capital on the Mandovi." }
  - { name: Old Goa, at: [15.5020, 73.9120], about: "What remains of the first Portuguese capital." }
  - { name: Ponda, at: [15.4200, 73.9950], about: "Inland temples and plantations." }
  - { name: Palolem, at: [15.0100, 74.0230], stay: true, about: "Hut resorts in the far south." }
hubs:
  - { name: Dabolim Airport, is: airport, code: GOI, at: [15.3806, 73.8360], by: taxi, minutes: 70, how: "Pay at the prepaid taxi counter in arrivals." }
  - { name: Manohar Airport, aka: [Mopa], is: airport, code: GOX, at: [15.7320, 73.8680], by: taxi, minutes: 60, how: "Taxis and electric buses run to Calangute and Panaji." }
  - { name: Madgaon station, is: station, at: [15.2675, 73.9703], by: taxi, minutes: 80, how: "Thivim is nearer the northern beaches if your train stops there." }
dishes:
  - { name: fish curry rice, for: meal, about: "The daily lunch, with coconut and sour kokum." }
  - { name: pork vindaloo, for: meal, about: "Pork steeped in palm vinegar, garlic and chilli." }
  - { name: bebinca, for: snack, about: "A coconut and egg cake baked one layer at a time." }
sights:
  - { name: Basilica of Bom Jesus, is: church, area: Old Goa, at: [15.5009, 73.9116], fame: 5, minutes: 50, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-18:00; Su 11:30-18:00",
      why: "Francis Xavier in a silver casket", about: "The Jesuits finished this bare laterite church in 1605." }
  - { name: Calangute and Baga beaches, is: beach, area: North coast, at: [15.5530, 73.7520], fame: 5, minutes: 180, tags: [beach], setting: outdoor, price: 0, hours: "Oct-May 07:00-19:00", kids: great,
      why: "Shacks, sunbeds and parasails", about: "Goa's busiest sand has lifeguards and flagged swimming zones." }
  - { name: Fontainhas, is: quarter, area: Panaji, at: [15.4960, 73.8315], fame: 5, minutes: 75, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Ochre houses with oyster-shell windows", about: "The Latin quarter is lived in, so photograph doorsteps with tact." }
  - { name: Sé Cathedral, is: church, area: Old Goa, at: [15.5039, 73.9122], fame: 4, minutes: 45, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-17:30; Su 11:30-16:00",
      why: "A vast nave for a vanished city", about: "One of its two towers fell in 1776 and was never rebuilt." }
  - { name: Fort Aguada, is: castle, area: North coast, at: [15.4925, 73.7735], fame: 4, minutes: 60, tags: [history, views], setting: outdoor, price: 1, hours: "09:30-17:30", kids: great,
      why: "The fort that watered the fleets", about: "A squat lighthouse and a huge cistern guard the river mouth." }
  - { name: Palolem Beach, is: beach, area: Palolem, at: [15.0100, 74.0230], fame: 4, minutes: 240, tags: [beach, nature], setting: outdoor, price: 0, hours: "Oct-May 07:00-19:00", kids: great,
      why: "A calm crescent for kayaks", about: "Two wooded headlands shelter the gentlest swimming in the state." }
  - { name: Chapora Fort, is: viewpoint, area: North coast, at: [15.6060, 73.7364], fame: 3, minutes: 60, tags: [views], setting: outdoor, price: 0, hours: "09:30-17:30", best: sunset, effort: moderate,
      why: "Red walls above Vagator's coves", about: "A short stony climb reaches the empty ramparts." }
  - { name: Anjuna flea market, is: market, area: North coast, at: [15.5715, 73.7435], fame: 3, minutes: 90, tags: [shopping], setting: outdoor, price: 0, hours: "Nov 15-Mar We 09:00-18:00",
      why: "What the hippies started", about: "Textile and trinket stalls spread behind the beach once a week." }
  - { name: Mapusa market, is: market, area: North coast, at: [15.5885, 73.8120], fame: 3, minutes: 70, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 08:00-18:00", best: morning,
      why: "Sausage strings and dried fish", about: "Village growers swell the stalls on Fridays." }
  - { name: Sahakari Spice Farm, is: garden, area: Ponda, at: [15.4080, 74.0240], fame: 3, minutes: 120, tags: [food, nature], setting: outdoor, price: 1, hours: "09:00-16:00", kids: great,
      why: "Pepper and vanilla on the vine", about: "A guided walk under areca palms ends in a buffet lunch." }
  - { name: Reis Magos Fort, is: castle, area: North coast, at: [15.4964, 73.8092], fame: 3, minutes: 60, tags: [history, art], setting: mixed, price: 1, hours: "Tu-Su 09:30-17:00", effort: moderate,
      why: "Mario Miranda's cartoons in a fort", about: "The restored bastion and one-time jail faces Panaji." }
  - { name: Immaculate Conception Church, is: church, area: Panaji, at: [15.4986, 73.8292], fame: 4, minutes: 25, tags: [architecture, religion], setting: mixed, price: 0, hours: "10:00-12:30,15:30-17:30; Su 15:30-17:00", effort: moderate,
      why: "A white zigzag of stairs", about: "Sailors from Lisbon gave thanks here before going upriver." }
  - { name: Tito's Lane, is: nightlife, area: North coast, at: [15.5563, 73.7540], fame: 3, minutes: 100, tags: [nightlife], setting: mixed, price: 2, hours: "19:00-01:00", best: evening, kids: no,
      why: "Baga's loud strip of bars", about: "One short lane runs from the main road to candlelit tables on the sand." }
eateries:
  - { name: Ritz Classic, area: Panaji, at: [15.4985, 73.8265], cuisine: [goan, seafood], price: 2, serves: [lunch, dinner], hours: "12:00-15:30,19:00-22:30",
      why: "The fish thali Panaji queues for" }
  - { name: Viva Panjim, area: Panaji, at: [15.4965, 73.8315], cuisine: [goan], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-15:00,19:00-22:00",
      why: "Xacuti in a Fontainhas alley" }
  - { name: Souza Lobo, area: North coast, at: [15.5432, 73.7557], cuisine: [goan, seafood], price: 3, serves: [lunch, dinner], hours: "11:30-23:00",
      why: "On Calangute beach since 1932" }
  - { name: Artjuna, area: North coast, at: [15.5800, 73.7470], cuisine: [cafe, mediterranean], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00", kids: great,
      why: "Hummus under Anjuna's mango trees" }
