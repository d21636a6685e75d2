name: Mombasa
depth: short
country: KE
region: africa
timeZone: Africa/Nairobi
at: [-4.0330, 39.7170]
categories: [beach, city]
rhythm: beach
tagline: A Swahili port between white beaches
expect: "Arabs, Portuguese and British all fought for this island harbour, and its old town still smells of cardamom. The hotels are on the mainland beaches, where swimming depends on the tide and hawkers are persistent. Dress modestly in town. Governments advise against the far northern coast near Somalia."
highlights: [The ramparts of Fort Jesus, Carved doors in the Old Town, Giraffes in a reclaimed quarry]
bestMonths: [1, 2, 7, 8, 9, 10]
nights: [2, 5]
climate:
  highC: [32, 33, 33, 31, 30, 29, 28, 28, 29, 30, 31, 32]
  lowC: [23, 24, 24, 24, 23, 21, 20, 20, 21, 22, 23, 23]
  rainDays: [3, 1, 5, 10, 14, 10, 10, 8, 8, 9, 8, 6]
transport: { mode: taxi, kmh: 22, accessMinutes: 7, advice: "Tuk-tuks are cheap on the island, and ride apps cover the north coast. Queues for the Likoni ferry can add an hour going south.", links: [[Nyali and Bamburi, Diani, taxi, 105], [Mombasa Island, Diani, taxi, 85]] }
areas:
  - { name: Nyali and Bamburi, at: [-4.0200, 39.7200], stay: true, about: "The resort coast over the bridge." }
  - { name: Mombasa Island, at: [-4.0610, 39.6740], about: "The old town and business streets." }
  - { name: Diani, at: [-4.2950, 39.5850], stay: true, about: "A finer beach well to the south." }
hubs:
  - { name: Moi International Airport, is: airport, code: MBA, at: [-4.0330, 39.6030], by: taxi, minutes: 45, how: "The route to the beaches crosses the island." }
  - { name: Mombasa Terminus, is: station, at: [-4.0215, 39.5795], by: taxi, minutes: 50, how: "Nairobi trains stop well outside town at Miritini." }
dishes:
  - { name: samaki wa kupaka, for: meal, about: "Grilled fish coated in coconut and tamarind." }
  - { name: mahamri and mbaazi, for: meal, diets: [vegetarian], about: "Cardamom doughnuts with pigeon peas, for breakfast." }
  - { name: viazi karai, for: snack, diets: [vegetarian], about: "Battered potatoes with a sour dip." }
sights:
  - { name: Fort Jesus, is: castle, area: Mombasa Island, at: [-4.0628, 39.6795], fame: 5, minutes: 90, tags: [history], setting: mixed, price: 2, hours: "08:30-17:30", kids: great,
      why: "It changed hands nine times", about: "Bored Portuguese sentries drew ships on one wall." }
  - { name: Old Town, aka: [Mombasa Old Town], is: quarter, area: Mombasa Island, at: [-4.0595, 39.6790], fame: 5, minutes: 80, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Fretwork balconies and studded doors", about: "Lanes lead past a mosque of 1570 to the dhow harbour." }
  - { name: Nyali Beach, is: beach, area: Nyali and Bamburi, at: [-4.0450, 39.7100], fame: 4, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "07:00-18:00", kids: great,
      why: "A warm lagoon inside the reef", about: "Seaweed piles up in some months." }
  - { name: Haller Park, is: zoo, area: Nyali and Bamburi, at: [-4.0170, 39.7180], fame: 4, minutes: 120, tags: [animals, nature], setting: outdoor, price: 2, hours: "08:00-17:00", kids: great, best: afternoon,
      why: "Hippos where cement was dug", about: "Giant tortoises wander the paths." }
  - { name: Diani Beach, is: beach, area: Diani, at: [-4.2950, 39.5870], fame: 4, minutes: 240, tags: [beach], setting: outdoor, price: 0, hours: "07:00-18:00",
      why: "Flour-white sand and colobus monkeys", about: "Beach restaurants lend loungers to lunch guests." }
  - { name: Mombasa Tusks, is: landmark, area: Mombasa Island, at: [-4.0610, 39.6645], fame: 4, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "07:00-18:30",
      why: "Aluminium ivory over Moi Avenue", about: "They began as decoration for a royal visit in the 1950s." }
  - { name: Marikiti Market, aka: [MacKinnon Market], is: market, area: Mombasa Island, at: [-4.0580, 39.6735], fame: 3, minutes: 40, tags: [food, shopping], setting: mixed, price: 0, hours: "Mo-Sa 08:00-17:00", best: morning,
      why: "Pilau spice and baobab sweets", about: "Kanga cloths are sold on Biashara Street behind." }
  - { name: Marine park boat trip, is: boat, area: Nyali and Bamburi, at: [-3.9990, 39.7330], fame: 3, minutes: 150, tags: [animals], setting: outdoor, price: 3, hours: "Aug-Mar 08:00-16:00", kids: great,
      why: "Coral through a glass floor", about: "Boats leave Bamburi beach round low tide." }
  - { name: Mama Ngina Waterfront, is: park, area: Mombasa Island, at: [-4.0760, 39.6720], fame: 3, minutes: 50, tags: [views, food], setting: outdoor, price: 0, hours: "07:00-19:00", best: sunset,
      why: "Cassava crisps as the ships come in", about: "Old baobabs stand above the channel." }
  - { name: Jumba la Mtwana, is: ruins, area: Nyali and Bamburi, at: [-3.9430, 39.7680], fame: 2, minutes: 65, tags: [history], setting: outdoor, price: 1, hours: "08:30-17:00",
      why: "A ruined mosque on an empty beach", about: "The coral town was abandoned some six centuries ago." }
  - { name: Tamarind dhow cruise, is: boat, area: Nyali and Bamburi, at: [-4.0480, 39.6830], fame: 3, minutes: 240, tags: [food, music], setting: outdoor, price: 4, hours: "Tu-Sa 18:30-22:30", book: required,
      why: "A band and a grill on Tudor Creek", about: "The fare includes a seafood dinner." }
eateries:
  - { name: Tamarind Mombasa, area: Nyali and Bamburi, at: [-4.0478, 39.6833], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-15:00,18:30-22:00", book: advised,
      why: "Chilli crab facing the old harbour" }
  - { name: Forodhani, area: Mombasa Island, at: [-4.0605, 39.6805], cuisine: [swahili], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-21:00",
      why: "Coconut fish on an Old Town terrace" }
  - { name: Barka, area: Mombasa Island, at: [-4.0615, 39.6745], cuisine: [swahili], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "07:30-21:30",
      why: "Biryani and tamarind juice" }
  - { name: Yul's, area: Nyali and Bamburi, at: [-3.9920, 39.7370], cuisine: [international], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "10:00-22:30", kids: great,
      why: "Pizza and ice cream on Bamburi beach" }
