name: Los Cabos
aka: [Cabo San Lucas, San José del Cabo, Cabo]
depth: short
country: MX
region: latin-america
timeZone: America/Mazatlan
at: [22.8870, -109.9090]
categories: [beach]
rhythm: beach
tagline: Where the desert runs out at sea
expect: >-
  Loud Cabo San Lucas and quiet San José del Cabo lie 30 km apart at the tip of Baja California, with resorts and golf courses between them.
  Prices are American. Most beaches have deadly surf, so swim only in the sheltered bays. Hurricanes are likeliest in September.
highlights: [The rock arch at Land's End, Snorkelling in Chileno Bay, Open galleries on a Thursday night]
bestMonths: [1, 2, 3, 4, 5, 11, 12]
nights: [4, 6]
climate:
  highC: [25, 26, 27, 29, 30, 32, 33, 34, 33, 32, 29, 27]
  lowC: [14, 14, 14, 16, 18, 20, 24, 25, 24, 22, 18, 15]
  rainDays: [1, 1, 0, 0, 0, 0, 1, 3, 4, 2, 1, 1]
transport: { mode: car, kmh: 38, accessMinutes: 8, advice: "Taxis are very dear, so hire a car or use the purple Ruta del Desierto bus, which links the two towns and takes pesos in cash." }
areas:
  - { name: Cabo San Lucas, at: [22.8850, -109.9110], stay: true, about: "A marina ringed by bars, with the main swimming beach." }
  - { name: The Corridor, at: [22.9450, -109.8100], about: "Coves and gated hotels along the highway." }
  - { name: San José del Cabo, at: [23.0620, -109.6950], stay: true, about: "A mission town of low houses and galleries." }
hubs:
  - { name: Los Cabos Airport, is: airport, code: SJD, at: [23.1600, -109.7170], by: car, minutes: 45, how: "Book a shuttle or car ahead and take the toll road to San Lucas." }
dishes:
  - { name: fish tacos, for: meal, about: "Battered white fish with cabbage and a thin cream." }
  - { name: chocolate clams, for: snack, about: "Named for their brown shells, and eaten raw with lime or baked." }
  - { name: a damiana margarita, for: drink, about: "Made with a liqueur from a desert herb." }
sights:
  - { name: Boat to El Arco, aka: [The Arch, Land's End, Lover's Beach], is: boat, area: Cabo San Lucas, at: [22.8805, -109.9075], fame: 5, minutes: 130, tags: [nature, views, animals], setting: outdoor, price: 2, hours: "08:30-16:00", kids: great,
      why: "A granite arch and barking sea lions", about: "Glass-bottomed boats leave the marina for the last rocks of the peninsula, and land you on Lover's Beach when the sea is calm.", tip: "Never enter the water on the Pacific side." }
  - { name: Médano Beach, aka: [Playa El Médano], is: beach, area: Cabo San Lucas, at: [22.8885, -109.9040], fame: 5, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Gentle water and noisy beach bars", about: "Kayaks are for hire, and the sand gets quieter as you walk east." }
  - { name: Chileno Beach, aka: [Playa El Chileno], is: beach, area: The Corridor, at: [22.9470, -109.8080], fame: 4, minutes: 150, tags: [beach, animals], setting: outdoor, price: 0, hours: "08:00-18:00", best: morning, kids: great,
      why: "Reef fish a few strokes out", about: "A public bay with showers, rock pools and a boardwalk from the car park." }
  - { name: Whale watching, is: boat, area: Cabo San Lucas, at: [22.8835, -109.9105], fame: 4, minutes: 150, tags: [animals], setting: outdoor, price: 4, hours: "Dec 15-Apr 15 10:00-12:45", book: required,
      why: "Humpbacks minutes from harbour", about: "The smaller boats carry a biologist and an underwater microphone." }
  - { name: San José Gallery District, is: quarter, area: San José del Cabo, at: [23.0632, -109.6965], fame: 4, minutes: 80, tags: [art, shopping], setting: mixed, price: 0, hours: "Mo-Sa 10:00-17:00; Nov-Jun Th 10:00-21:00",
      why: "Painters' studios behind the church", about: "From November to June the streets close to cars for a Thursday evening art walk." }
  - { name: Santa María Beach, is: beach, area: The Corridor, at: [22.9300, -109.8160], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "A horseshoe of coarse pink sand", about: "The snorkelling is along the rocks at either end, and the shore shelves quickly." }
  - { name: San José mission church, is: church, area: San José del Cabo, at: [23.0621, -109.6957], fame: 3, minutes: 30, tags: [history, religion], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Heir to a Jesuit mission of 1730", about: "Tiles above the door on Plaza Mijares recall the Pericú revolt." }
  - { name: San José Estuary, is: nature, area: San José del Cabo, at: [23.0505, -109.6885], fame: 2, minutes: 50, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Herons in a palm-fringed lagoon", about: "Only a sandbar divides the fresh water from the surf." }
  - { name: Cabo San Lucas Marina, is: quarter, area: Cabo San Lucas, at: [22.8850, -109.9100], fame: 3, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Pelicans mobbing the marlin boats", about: "A walkway circles the basin, where the fishing fleet returns after lunch." }
  - { name: Cabo Wabo Cantina, is: nightlife, area: Cabo San Lucas, at: [22.8843, -109.9128], fame: 3, minutes: 90, tags: [nightlife, music], setting: indoor, price: 2, hours: "19:00-24:00", best: evening, kids: no,
      why: "Rock covers at Sammy Hagar's bar", about: "The Van Halen singer opened it in 1990, and a house band plays most nights." }
eateries:
  - { name: Tacos Gardenias, area: Cabo San Lucas, at: [22.8898, -109.9085], cuisine: [mexican, seafood], price: 1, serves: [lunch, dinner], hours: "09:00-21:00", why: "Prawn tacos and a tray of salsas" }
  - { name: The Office on the Beach, area: Cabo San Lucas, at: [22.8872, -109.9055], cuisine: [mexican], price: 3, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", why: "Blue umbrellas at the tide line" }
  - { name: Mi Casa, area: Cabo San Lucas, at: [22.8828, -109.9155], cuisine: [mexican], price: 3, serves: [dinner], hours: "17:00-22:00", kids: great, why: "Mole in a brightly painted yard" }
  - { name: Flora's Field Kitchen, aka: [Flora Farms], area: San José del Cabo, at: [23.0830, -109.6770], cuisine: [international], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 11:00-21:00", book: advised, why: "Farm tables up a dirt road" }
