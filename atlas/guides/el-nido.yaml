name: El Nido
aka: [Bacuit Bay]
depth: short
country: PH
region: asia
timeZone: Asia/Manila
at: [11.1800, 119.3900]
categories: [beach, adventure]
rhythm: beach
tagline: Lagoons inside limestone walls
expect: >-
  El Nido is a cramped little town on Palawan from which outriggers leave each morning for a bay of sheer islands.
  Tours follow four fixed routes, lettered A to D, and the best stops are busy. Bring cash and water shoes and avoid tap water; the coastguard cancels sailings in bad weather, most often from July to October.
highlights: [Paddling into the Big Lagoon, Swimming through a hole to Secret Beach, The long sands of Nacpan]
bestMonths: [1, 2, 3, 4, 12]
nights: [3, 5]
climate:
  highC: [30, 30, 31, 32, 32, 31, 30, 30, 30, 30, 30, 30]
  lowC: [23, 23, 24, 25, 25, 25, 24, 24, 24, 24, 24, 24]
  rainDays: [3, 2, 2, 4, 12, 19, 22, 21, 20, 17, 10, 6]
transport: { mode: taxi, kmh: 24, accessMinutes: 6, advice: "Motor tricycles are the taxis; agree the fare first. Boat tours leave around nine, and a local environmental fee is charged once." }
areas:
  - { name: El Nido Town, at: [11.1800, 119.3900], stay: true, about: "Noisy lanes squeezed between the cliff and the boats." }
  - { name: Corong-Corong, at: [11.1600, 119.3960], stay: true, about: "The sunset shore just to the south." }
  - { name: North Coast, at: [11.2700, 119.4250], about: "Long beaches and farms beyond the airstrip." }
hubs:
  - { name: El Nido Airport, aka: [Lio Airport], is: airport, code: ENI, at: [11.2020, 119.4170], by: taxi, minutes: 20, how: "Tricycles wait outside the gate." }
  - { name: El Nido bus terminal, is: coach, at: [11.1705, 119.3940], by: taxi, minutes: 8, how: "Vans from Puerto Princesa take five to six hours." }
dishes:
  - { name: grilled squid, for: meal, about: "Stuffed with tomato and onion, often cooked on the boat." }
  - { name: kinilaw, for: snack, about: "Cubes of raw tuna sharpened with vinegar and calamansi." }
  - { name: a mango shake, for: drink, diets: [vegetarian], about: "Sweetest from March to May." }
sights:
  - { name: Tour A to the Big Lagoon, is: boat, area: El Nido Town, at: [11.1815, 119.3880], fame: 5, minutes: 420, tags: [nature, beach, adventure], setting: outdoor, price: 3, hours: "09:00-16:00", book: advised, kids: great,
      why: "Kayak on jade water between cliffs", about: "The classic route circles Miniloc Island, with lunch on a beach." }
  - { name: Tour C to the hidden beaches, is: boat, area: El Nido Town, at: [11.1815, 119.3880], fame: 5, minutes: 420, tags: [beach, adventure], setting: outdoor, price: 3, hours: "09:00-16:00", book: advised, effort: hard,
      why: "Coves that you must swim into", about: "The crossing to Matinloc can be rough and suits confident swimmers." }
  - { name: Nacpan Beach, is: beach, area: North Coast, at: [11.3200, 119.4250], fame: 5, minutes: 210, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Four kilometres of gold sand and palms", about: "Bring repellent for sandflies, and respect the surf." }
  - { name: Marimegmeg Beach, aka: [Las Cabanas, Vanilla Beach], is: beach, area: Corong-Corong, at: [11.1470, 119.3960], fame: 4, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The sun sinking between the islands", about: "Beach bars line the nearest good swimming to town." }
  - { name: Tour B to Snake Island, is: boat, area: El Nido Town, at: [11.1815, 119.3880], fame: 3, minutes: 420, tags: [nature, beach], setting: outdoor, price: 3, hours: "09:00-16:00", book: advised,
      why: "A winding sandbar and two caves", about: "A quieter circuit of the inner bay." }
  - { name: Tour D to Cadlao, is: boat, area: El Nido Town, at: [11.1815, 119.3880], fame: 3, minutes: 390, tags: [beach, animals], setting: outdoor, price: 3, hours: "09:00-15:30", book: advised, kids: great,
      why: "Short hops and an uncrowded lagoon", about: "It keeps to the big island facing the town." }
  - { name: Canopy Walk, aka: [Taraw via ferrata], is: activity, area: El Nido Town, at: [11.1778, 119.3890], fame: 4, minutes: 65, tags: [views, adventure], setting: outdoor, price: 1, hours: "08:30-16:30", effort: moderate,
      why: "Steel walkways over razor rock", about: "A guide leads you in harness to a deck above the roofs." }
  - { name: Lio Beach, is: beach, area: North Coast, at: [11.2080, 119.4160], fame: 3, minutes: 130, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Tidy, shallow and open to all", about: "A planned resort with a pier and a row of cafés." }
  - { name: Corong-Corong Beach, is: viewpoint, area: Corong-Corong, at: [11.1660, 119.3945], fame: 3, minutes: 50, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "Moored outriggers against a red sky", about: "It is too shallow for swimming, but only a short ride from town." }
  - { name: Calle Hama, is: nightlife, area: El Nido Town, at: [11.1808, 119.3900], fame: 3, minutes: 70, tags: [nightlife, shopping], setting: outdoor, price: 0, hours: "17:00-24:00", best: evening,
      why: "Rum and guitars behind the beach", about: "The main lane fills once the boats are back." }
eateries:
  - { name: Trattoria Altrove, area: El Nido Town, at: [11.1810, 119.3905], cuisine: [pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "17:00-22:00", why: "Brick-oven pizza, eaten barefoot" }
  - { name: El Nido Boutique Artcafe, area: El Nido Town, at: [11.1797, 119.3878], cuisine: [cafe, filipino], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-22:00", why: "Salads from its own farm" }
  - { name: Happiness Beach Bar, area: El Nido Town, at: [11.1798, 119.3882], cuisine: [middle-eastern], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00", why: "Hummus on swing seats" }
