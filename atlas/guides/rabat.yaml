name: Rabat
depth: short
country: MA
region: africa
timeZone: Africa/Casablanca
at: [34.0210, -6.8370]
categories: [city]
tagline: Storks, ramparts and no hard sell
expect: "Morocco's capital is clean, green and unhurried, and an easy first stop in the country. Its monuments line the bluffs above the river, facing the old corsair town of Salé. Nights are quiet and the Atlantic is rough for swimming."
highlights: [Tea in the Kasbah of the Udayas, Storks on the ruins of Chellah, The unfinished Hassan Tower]
bestMonths: [3, 4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [17, 18, 20, 21, 23, 26, 27, 28, 27, 25, 21, 19]
  lowC: [7, 8, 10, 11, 14, 16, 18, 19, 17, 15, 11, 9]
  rainDays: [8, 7, 7, 6, 3, 1, 0, 0, 2, 6, 8, 8]
transport: { mode: taxi, kmh: 23, accessMinutes: 6, advice: "Blue petits taxis use their meters but may not cross to Salé, so take the tram there.", links: [[Medina, Salé, tram, 30], [Hassan, Salé, tram, 25]] }
areas:
  - { name: Medina, at: [34.0270, -6.8360], stay: true, about: "Walled lanes by the river mouth." }
  - { name: Hassan, aka: [Ville Nouvelle], at: [34.0160, -6.8290], stay: true, about: "Ministries and museums on white avenues." }
  - { name: Salé, at: [34.0390, -6.8250], about: "The more traditional town opposite." }
  - { name: Green belt, at: [33.9550, -6.8950], about: "Woods and stadiums to the south." }
hubs:
  - { name: Rabat-Salé Airport, is: airport, code: RBA, at: [34.0380, -6.7490], by: taxi, minutes: 25, how: "White grands taxis have a posted fare." }
  - { name: Rabat Agdal station, is: station, at: [34.0020, -6.8555], by: taxi, minutes: 12, how: "High-speed trains stop here, and slower ones also at Rabat Ville." }
dishes:
  - { name: harira, for: meal, about: "Tomato, lentil and chickpea soup, eaten with dates." }
  - { name: rfissa, for: meal, about: "Chicken and fenugreek over shredded pancake." }
  - { name: msemen, for: snack, diets: [vegetarian], about: "A folded griddle bread with honey." }
sights:
  - { name: Kasbah of the Udayas, is: quarter, area: Medina, at: [34.0315, -6.8362], fame: 5, minutes: 70, tags: [history, views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "White lanes above the surf", about: "A carved Almohad gate leads through to a wide signal platform." }
  - { name: Hassan Tower, is: landmark, area: Hassan, at: [34.0241, -6.8227], fame: 5, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "08:30-18:00",
      why: "Half a minaret and a field of stumps", about: "Work on the mosque stopped when the caliph died in 1199." }
  - { name: Chellah, is: ruins, area: Hassan, at: [34.0067, -6.8213], fame: 5, minutes: 85, tags: [history, nature], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Storks clatter over sultans' graves", about: "A medieval necropolis overlies a Roman town." }
  - { name: Mausoleum of Mohammed V, is: landmark, area: Hassan, at: [34.0226, -6.8220], fame: 4, minutes: 25, tags: [architecture], setting: indoor, price: 0, hours: "09:00-17:30; Fr 09:00-11:30,15:00-17:30",
      why: "An onyx tomb with caped guards", about: "Visitors look down from a gallery under a gilded dome." }
  - { name: Rue des Consuls, is: market, area: Medina, at: [34.0280, -6.8335], fame: 4, minutes: 60, tags: [shopping], setting: mixed, price: 0, hours: "Sa-Th 10:00-19:30", best: morning,
      why: "Browse carpets undisturbed", about: "Foreign envoys lived here to ransom the pirates' captives." }
  - { name: Mohammed VI Museum of Modern Art, is: gallery, area: Hassan, at: [34.0137, -6.8337], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "A century of Moroccan painting", about: "Big loan shows take the ground floor." }
  - { name: Museum of History and Civilisations, is: museum, area: Hassan, at: [34.0140, -6.8310], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00",
      why: "The bronzes of Volubilis", about: "Busts of Cato and King Juba II are the prizes." }
  - { name: Andalusian Gardens, is: garden, area: Medina, at: [34.0305, -6.8355], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "09:00-17:30",
      why: "Orange trees and sleeping cats", about: "A door in the wall opens onto the kasbah's café." }
  - { name: Marinid Madrasa of Salé, is: landmark, area: Salé, at: [34.0400, -6.8275], fame: 3, minutes: 40, tags: [architecture], setting: mixed, price: 1, hours: "09:00-16:30",
      why: "Fes-quality carving, all to yourself", about: "The narrow college adjoins the Great Mosque." }
  - { name: Jardin d'Essais, is: garden, area: Hassan, at: [34.0075, -6.8460], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "Trial beds grown into a forest", about: "It was planted from 1914 to test foreign species." }
  - { name: Rabat Zoo, is: zoo, area: Green belt, at: [33.9550, -6.8950], fame: 2, minutes: 140, tags: [animals], setting: outdoor, price: 1, hours: "10:00-17:00", kids: great,
      why: "Descendants of the sultans' lions", about: "Moats take the place of bars." }
  - { name: Avenue Mohammed V, is: quarter, area: Hassan, at: [34.0180, -6.8362], fame: 2, minutes: 35, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The evening walk past parliament", about: "A double row of palms runs from the station to the medina." }
eateries:
  - { name: Dar Naji, area: Medina, at: [34.0215, -6.8420], cuisine: [moroccan], price: 1, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:00", kids: great,
      why: "Acrobatic tea pouring by Bab El Had" }
  - { name: Dinarjat, area: Medina, at: [34.0295, -6.8365], cuisine: [moroccan], price: 4, serves: [dinner], hours: "19:30-23:00", book: required,
      why: "A lantern-bearer leads you to the door" }
  - { name: Le Dhow, area: Medina, at: [34.0285, -6.8315], cuisine: [french], price: 3, serves: [lunch, dinner, drinks], hours: "12:00-23:30",
      why: "A wooden ship moored at the quay" }
  - { name: Café Maure, aka: [Café des Oudayas], area: Medina, at: [34.0308, -6.8350], cuisine: [cafe], price: 2, serves: [snack], hours: "10:00-18:00",
      why: "Mint tea over the estuary" }
