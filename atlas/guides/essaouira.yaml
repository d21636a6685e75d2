name: Essaouira
aka: [Mogador]
depth: short
country: MA
region: africa
timeZone: Africa/Casablanca
at: [31.5125, -9.7700]
categories: [beach, hidden-gems]
rhythm: beach
tagline: Gulls, cannon and constant wind
expect: "This walled port was laid out by a French engineer in the 1760s, so for once the medina has straight streets. It is relaxed, musical and cool when Marrakesh is baking. From April to September the wind suits kitesurfers far better than sunbathers."
highlights: [Sunset on the sea ramparts, Sardines straight off the boats, The long walk down the beach]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [2, 3]
climate:
  highC: [18, 19, 20, 20, 21, 22, 22, 22, 23, 22, 21, 19]
  lowC: [11, 12, 13, 14, 15, 17, 17, 18, 17, 16, 14, 12]
  rainDays: [5, 5, 5, 3, 1, 0, 0, 0, 1, 3, 5, 6]
transport: { mode: taxi, kmh: 30, accessMinutes: 10, advice: "The medina is car-free and ten minutes across. Blue taxis wait at the gates and charge a flat fare in town." }
areas:
  - { name: Medina, at: [31.5135, -9.7700], stay: true, about: "White houses with blue shutters." }
  - { name: The bay, aka: [Diabat], at: [31.4950, -9.7640], stay: true, about: "Surf clubs and dunes to the south." }
hubs:
  - { name: Essaouira-Mogador Airport, is: airport, code: ESU, at: [31.3975, -9.6817], by: taxi, minutes: 25, how: "Porters with barrows take bags on from the gate." }
  - { name: Supratours coach stop, is: coach, at: [31.5105, -9.7665], by: walk, minutes: 8, how: "Coaches from Marrakesh take three hours." }
dishes:
  - { name: sardine ball tagine, for: meal, about: "Minced fish simmered in tomato and cumin." }
  - { name: amlou, for: snack, diets: [vegetarian], about: "Almonds ground with argan oil and honey." }
  - { name: sfenj, for: snack, diets: [vegetarian], about: "Chewy doughnuts fried in the street." }
sights:
  - { name: Skala de la Ville, aka: [Sqala of the Kasbah], is: viewpoint, area: Medina, at: [31.5148, -9.7725], fame: 5, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "09:00-18:00", best: sunset, kids: great,
      why: "Bronze guns above the breakers", about: "Woodworkers use the powder stores underneath." }
  - { name: Fishing port, is: market, area: Medina, at: [31.5095, -9.7740], fame: 5, minutes: 50, tags: [local-life, food], setting: outdoor, price: 0, hours: "08:00-18:00", best: morning,
      why: "Blue boats packed hull to hull", about: "Eels and spider crabs are sold off the quay." }
  - { name: Essaouira Beach, is: beach, area: The bay, at: [31.5030, -9.7640], fame: 5, minutes: 120, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Football, kites and camels", about: "The town end is the most sheltered." }
  - { name: Souk Jdid, is: market, area: Medina, at: [31.5143, -9.7678], fame: 4, minutes: 60, tags: [shopping, food], setting: outdoor, price: 0, hours: "09:30-20:00",
      why: "Spice cones behind the arcades", about: "The old grain court is across the street." }
  - { name: Skala du Port, is: castle, area: Medina, at: [31.5103, -9.7745], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "The town framed in a round window", about: "Falcons breed on the islands offshore." }
  - { name: Place Moulay Hassan, is: square, area: Medina, at: [31.5118, -9.7720], fame: 4, minutes: 40, tags: [music, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Gnawa players work the terraces", about: "The summer festival has its main stage here." }
  - { name: Bayt Dakira, is: museum, area: Medina, at: [31.5122, -9.7693], fame: 3, minutes: 40, tags: [history, religion], setting: indoor, price: 0, hours: "Su-Fr 10:00-16:00",
      why: "When much of the town was Jewish", about: "Family photographs surround a restored synagogue." }
  - { name: Sidi Mohammed ben Abdallah Museum, is: museum, area: Medina, at: [31.5143, -9.7705], fame: 2, minutes: 35, tags: [history, music], setting: indoor, price: 1, hours: "We-Mo 10:00-17:00",
      why: "Lutes, jewellery and Phoenician pots", about: "It occupies a 19th-century mansion." }
  - { name: Galerie Damgaard, is: gallery, area: Medina, at: [31.5115, -9.7703], fame: 2, minutes: 25, tags: [art], setting: indoor, price: 0, hours: "10:00-13:00,15:00-18:30",
      why: "Visions painted by fishermen", about: "A Danish dealer began showing the self-taught artists in 1988." }
  - { name: Horse ride from Diabat, is: activity, area: The bay, at: [31.4790, -9.7660], fame: 3, minutes: 110, tags: [animals, adventure], setting: outdoor, price: 3, hours: "09:00-18:00", book: advised, kids: great,
      why: "Past a palace sinking into dunes", about: "Several village stables take beginners." }
  - { name: Sidi Kaouki, is: beach, area: The bay, at: [31.3560, -9.7970], fame: 3, minutes: 170, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7",
      why: "Bigger surf below a saint's tomb", about: "The village is half an hour south through argan scrub." }
eateries:
  - { name: Taros, area: Medina, at: [31.5124, -9.7722], cuisine: [mediterranean], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-23:30",
      why: "A roof with a band above the square" }
  - { name: Triskala, area: Medina, at: [31.5152, -9.7712], cuisine: [moroccan], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:30-15:00,18:30-21:30",
      why: "Fish and vegetables under the ramparts" }
  - { name: Pâtisserie Driss, area: Medina, at: [31.5128, -9.7712], cuisine: [bakery], price: 1, serves: [breakfast, snack], hours: "08:00-20:00",
      why: "Coffee and cake since 1928" }
