name: Casablanca
aka: [Casa, Dar el-Beida]
depth: short
country: MA
region: africa
timeZone: Africa/Casablanca
at: [33.5945, -7.6190]
categories: [city]
tagline: Art deco streets and an ocean mosque
expect: "Morocco's business capital has one overwhelming monument and a downtown of worn 1930s façades. It is a working city with little of the film's romance, and few people will try to sell you anything. Traffic is aggressive, and phones get snatched from passing scooters."
highlights: [Inside the Hassan II Mosque, The arcades of Boulevard Mohammed V, Almond pastries in the Habous]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [17, 18, 20, 21, 23, 25, 26, 27, 26, 24, 21, 19]
  lowC: [9, 10, 12, 13, 16, 19, 21, 21, 20, 17, 13, 11]
  rainDays: [7, 6, 6, 5, 3, 1, 0, 0, 2, 5, 7, 7]
transport: { mode: taxi, kmh: 19, accessMinutes: 7, advice: "Red petits taxis are shared and should use the meter. The tram links Casa Voyageurs, downtown and the beach." }
areas:
  - { name: Centre, at: [33.5945, -7.6190], stay: true, about: "The French-built core and old medina." }
  - { name: Mosque waterfront, at: [33.6070, -7.6380], about: "The sea wall west of the port." }
  - { name: Habous, at: [33.5780, -7.6060], about: "A planned medina of the 1920s." }
  - { name: Aïn Diab, at: [33.5920, -7.6800], about: "Beach clubs along the Corniche." }
  - { name: Oasis, at: [33.5557, -7.6424], about: "A southern suburb of villas." }
hubs:
  - { name: Mohammed V Airport, is: airport, code: CMN, at: [33.3725, -7.5810], by: train, minutes: 55, how: "Trains leave from under the terminal for Casa Port." }
  - { name: Casa Voyageurs, is: station, at: [33.5895, -7.5910], by: tram, minutes: 18, how: "Line T1 stops outside the high-speed station." }
dishes:
  - { name: seven-vegetable couscous, for: meal, about: "The city's own version, served on Fridays." }
  - { name: stuffed sardines, for: snack, about: "Fried in pairs with coriander and cumin between." }
  - { name: gazelle horns, for: snack, diets: [vegetarian], about: "Crescents of almond paste and orange blossom." }
sights:
  - { name: Hassan II Mosque, is: mosque, area: Mosque waterfront, at: [33.6083, -7.6327], fame: 5, minutes: 90, tags: [architecture, religion], setting: mixed, price: 2, hours: "Sa-Th 09:45-11:15,11:45-13:15,14:45-16:15; Fr 09:45-11:15", best: morning,
      why: "A prayer hall built out over the waves", about: "Non-Muslims enter on guided tours that start on the hour." }
  - { name: Habous Quarter, aka: [Hubous], is: quarter, area: Habous, at: [33.5780, -7.6060], fame: 5, minutes: 80, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "09:30-19:00; Fr 15:00-19:00",
      why: "Bookshops and an olive souk, calmly", about: "French architects designed its stone arcades." }
  - { name: Boulevard Mohammed V, is: quarter, area: Centre, at: [33.5945, -7.6140], fame: 4, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Deco balconies with Moorish tiles", about: "Turn off for the red and white Rialto cinema." }
  - { name: Mohammed V Square, is: square, area: Centre, at: [33.5915, -7.6190], fame: 4, minutes: 25, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Pigeons and water sellers", about: "Colonial law courts face a white modern theatre." }
  - { name: Aïn Diab Corniche, is: quarter, area: Aïn Diab, at: [33.5950, -7.6750], fame: 4, minutes: 70, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Ice cream above the old lidos", about: "Families promenade here until the clubs open." }
  - { name: Old Medina, is: quarter, area: Centre, at: [33.6000, -7.6195], fame: 3, minutes: 55, tags: [local-life], setting: outdoor, price: 0, hours: "09:30-18:30",
      why: "All there was before 1907", about: "Go in by the clock tower and out by the sea bastion." }
  - { name: Central Market, aka: [Marché Central], is: market, area: Centre, at: [33.5950, -7.6118], fame: 3, minutes: 35, tags: [food], setting: mixed, price: 0, hours: "08:30-15:00", best: morning,
      why: "Oysters opened under the rotunda", about: "Settle prices before sitting at the grills." }
  - { name: Arab League Park, is: park, area: Centre, at: [33.5880, -7.6240], fame: 3, minutes: 40, tags: [nature], setting: outdoor, price: 0, hours: "08:00-19:00", kids: great,
      why: "Ranks of palms by a white cathedral", about: "The disused Sacré-Coeur stands at its corner." }
  - { name: Villa des Arts, is: gallery, area: Centre, at: [33.5850, -7.6280], fame: 2, minutes: 40, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "Moroccan painters in a 1934 villa", about: "Shows change every few months." }
  - { name: Museum of Moroccan Judaism, is: museum, area: Oasis, at: [33.5557, -7.6424], fame: 3, minutes: 50, tags: [history, religion], setting: indoor, price: 1, hours: "Mo-Fr 10:00-17:00; Su 11:00-15:00",
      why: "Pulpits saved from village synagogues", about: "The building was once a Jewish orphanage." }
  - { name: Notre-Dame de Lourdes, is: church, area: Habous, at: [33.5823, -7.6155], fame: 3, minutes: 25, tags: [art, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-12:00,15:00-17:30",
      why: "Walls made of coloured glass", about: "The concrete church dates from the 1950s." }
  - { name: El Hank promenade, is: viewpoint, area: Mosque waterfront, at: [33.6050, -7.6430], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The minaret through sea spray", about: "The walk curves from the mosque to the lighthouse." }
eateries:
  - { name: La Sqala, area: Centre, at: [33.6030, -7.6193], cuisine: [moroccan], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, halal], hours: "09:00-22:30",
      why: "Tagines in a bastion garden" }
  - { name: Rick's Café, area: Centre, at: [33.6052, -7.6204], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,18:30-24:00", book: advised, kids: dull,
      why: "The film's bar, built for real in 2004" }
  - { name: Taverne du Dauphin, area: Centre, at: [33.5985, -7.6145], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "Mo-Sa 12:00-22:30",
      why: "Fried sole near the port gates" }
  - { name: Pâtisserie Bennis, area: Habous, at: [33.5772, -7.6055], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-20:00",
      why: "Almond sweets from a tiled hallway" }
