name: Kochi
aka: [Cochin, Ernakulam]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [9.9655, 76.2425]
categories: [city]
tagline: A pepper port under rain trees
expect: "Portuguese, Dutch, Jewish and British traders each left a few streets on this Keralan peninsula. Fort Kochi is small and slow, while the modern city lies a ferry ride away. It is sticky all year, very wet from June to September, and the beach is not for swimming."
highlights: [Fishing nets against the sunset, Ramayana murals in Mattancherry, Kathakali actors painting their faces]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [32, 32, 33, 33, 32, 30, 29, 30, 30, 31, 31, 32]
  lowC: [23, 24, 25, 26, 26, 24, 24, 24, 24, 24, 24, 23]
  rainDays: [1, 1, 2, 6, 11, 23, 23, 18, 13, 13, 7, 2]
transport: { mode: taxi, kmh: 18, accessMinutes: 6, advice: "Walk Fort Kochi and take an auto-rickshaw to Mattancherry. Ferries and the Water Metro reach Ernakulam faster than the road does.", links: [[Fort Kochi, Ernakulam, ferry, 45], [Mattancherry, Ernakulam, ferry, 50], [Fort Kochi, Tripunithura, taxi, 55]] }
areas:
  - { name: Fort Kochi, at: [9.9655, 76.2425], stay: true, about: "The European town, now guesthouses and galleries." }
  - { name: Mattancherry, at: [9.9580, 76.2590], about: "Spice warehouses and the old Jewish street." }
  - { name: Ernakulam, at: [9.9780, 76.2780], about: "The working city on the mainland." }
  - { name: Tripunithura, at: [9.9526, 76.3639], about: "The inland seat of Cochin's rajas." }
hubs:
  - { name: Cochin Airport, is: airport, code: COK, at: [10.1555, 76.3910], by: taxi, minutes: 85, how: "Take a prepaid taxi, or a feeder bus to the metro at Aluva." }
  - { name: Ernakulam Junction, is: station, at: [9.9690, 76.2910], by: taxi, minutes: 40, how: "Go round by road, or ride to the main jetty for the ferry." }
dishes:
  - { name: appam and stew, for: meal, about: "Lacy rice pancakes with a mild coconut broth." }
  - { name: karimeen pollichathu, for: meal, about: "Pearl spot fish roasted in a banana leaf." }
  - { name: pazham pori, for: snack, diets: [vegetarian], about: "Ripe plantain fritters for teatime." }
sights:
  - { name: Chinese fishing nets, is: landmark, area: Fort Kochi, at: [9.9683, 76.2425], fame: 5, minutes: 45, tags: [local-life, views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset, kids: great,
      why: "Timber cranes balanced with stones", about: "Crews dip them into the harbour mouth and expect a tip if you take a rope." }
  - { name: Mattancherry Palace, aka: [Dutch Palace], is: palace, area: Mattancherry, at: [9.9583, 76.2593], fame: 5, minutes: 55, tags: [art, history], setting: indoor, price: 1, hours: "Sa-Th 10:00-13:00,14:00-16:45",
      why: "The Ramayana across a bedroom wall", about: "The Portuguese gave this plain building to the raja in about 1555." }
  - { name: Paradesi Synagogue, is: synagogue, area: Mattancherry, at: [9.9574, 76.2594], fame: 4, minutes: 30, tags: [religion, history], setting: indoor, price: 1, hours: "Su-Th 10:00-13:00,15:00-17:00; Fr 10:00-13:00",
      why: "Cantonese tiles and Belgian lamps", about: "It dates from 1568 and closes on Jewish holidays." }
  - { name: Jew Town, is: quarter, area: Mattancherry, at: [9.9560, 76.2602], fame: 4, minutes: 60, tags: [shopping, history], setting: mixed, price: 0, hours: "10:00-18:30",
      why: "Antiques and the smell of ginger", about: "Old godowns are stacked with carved doors and brass pots." }
  - { name: Kerala Kathakali Centre, is: show, area: Fort Kochi, at: [9.9648, 76.2438], fame: 4, minutes: 140, tags: [music, art], setting: indoor, price: 1, hours: "17:00-19:30", book: advised,
      why: "An epic told with eyes and hands", about: "Make-up is applied on stage from five, and the play starts at six." }
  - { name: St Francis Church, is: church, area: Fort Kochi, at: [9.9660, 76.2411], fame: 4, minutes: 25, tags: [history, religion], setting: indoor, price: 0, hours: "Mo-Sa 09:30-17:00",
      why: "Vasco da Gama's first grave", about: "Rope-pulled fans still hang over the pews." }
  - { name: Santa Cruz Basilica, is: church, area: Fort Kochi, at: [9.9648, 76.2430], fame: 3, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "Mo-Sa 09:00-13:00,15:00-17:00",
      why: "A pastel nave with a painted ceiling", about: "The Catholic cathedral was rebuilt in 1905." }
  - { name: Princess Street, is: quarter, area: Fort Kochi, at: [9.9663, 76.2428], fame: 3, minutes: 45, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Bookshops under Dutch eaves", about: "One of the first European streets in India stays lit after dinner." }
  - { name: David Hall, is: gallery, area: Fort Kochi, at: [9.9645, 76.2397], fame: 2, minutes: 30, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 11:00-18:00",
      why: "Young artists in a Dutch bungalow", about: "The house of 1695 faces the Parade Ground." }
  - { name: Broadway market, aka: [Ernakulam Market], is: market, area: Ernakulam, at: [9.9800, 76.2780], fame: 2, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 09:30-19:30", best: morning,
      why: "Cardamom at what locals pay", about: "Despite the name, it is a narrow street of umbrella and spice shops." }
  - { name: Subhash Bose Park, is: park, area: Ernakulam, at: [9.9700, 76.2795], fame: 2, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "15:00-20:00", kids: great,
      why: "Swings with a view of the ships", about: "Lawns and a butterfly garden run south from the main jetty." }
  - { name: Hill Palace, is: museum, area: Tripunithura, at: [9.9526, 76.3639], fame: 3, minutes: 100, tags: [history, nature], setting: mixed, price: 1, hours: "Tu-Su 09:00-12:30,14:00-16:30", effort: moderate, kids: great,
      why: "A gold crown and a deer park", about: "The royal residence of 1865 tops a flight of terraced gardens." }
eateries:
  - { name: Kashi Art Cafe, area: Fort Kochi, at: [9.9664, 76.2434], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:30-21:30",
      why: "Omelettes and cake behind a gallery" }
  - { name: Kayees Rahmathulla Cafe, area: Mattancherry, at: [9.9635, 76.2555], cuisine: [keralan], price: 1, serves: [lunch], diets: [halal], hours: "12:00-15:00",
      why: "Mutton biryani that sells out early" }
  - { name: Fort House Restaurant, area: Fort Kochi, at: [9.9683, 76.2500], cuisine: [keralan, seafood], price: 2, serves: [lunch, dinner], hours: "12:30-15:00,19:00-22:00",
      why: "Fish curry out on a jetty" }
  - { name: Malabar Junction, area: Fort Kochi, at: [9.9638, 76.2402], cuisine: [keralan], price: 3, serves: [lunch, dinner], hours: "12:30-15:00,19:00-22:30",
      why: "Seafood in the Malabar House courtyard" }
