name: Pattaya
aka: [Phatthaya, Jomtien]
depth: short
country: TH
region: asia
timeZone: Asia/Bangkok
at: [12.9350, 100.8830]
categories: [beach]
rhythm: beach
tagline: Bangkok's brash seaside
expect: >-
  Two hours from Bangkok, Pattaya is a high-rise resort with a large and very visible sex trade in its centre.
  Families stay in Jomtien or Naklua and come for gardens, water parks and seafood. The sea in town is murky, so take the ferry to Koh Larn to swim, and avoid hiring jet skis.
highlights: [A giant temple carved from wood, Clear water on Koh Larn, Sequins at a cabaret]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 4]
climate:
  highC: [31, 31, 32, 33, 33, 32, 31, 31, 31, 31, 31, 30]
  lowC: [23, 24, 25, 27, 27, 27, 26, 26, 25, 24, 24, 22]
  rainDays: [1, 2, 4, 5, 10, 10, 10, 11, 15, 15, 5, 1]
transport: { mode: taxi, kmh: 24, accessMinutes: 8, advice: "Shared blue pick-ups loop along Beach Road and to Jomtien for a few coins. Use Grab or Bolt for the rest.", links: [[Central Pattaya, Koh Larn, ferry, 70], [Naklua, Koh Larn, ferry, 85], [Jomtien, Koh Larn, ferry, 80]] }
areas:
  - { name: Central Pattaya, at: [12.9350, 100.8830], about: "Malls and bar streets behind the bay." }
  - { name: Naklua, at: [12.9680, 100.8950], stay: true, about: "The quieter north end, with a fishing harbour." }
  - { name: Jomtien, at: [12.8850, 100.8800], stay: true, about: "A long family beach and the coast south of it." }
  - { name: Koh Larn, at: [12.9200, 100.7800], about: "A hilly island seven kilometres offshore." }
hubs:
  - { name: Suvarnabhumi Airport, is: airport, code: BKK, at: [13.6930, 100.7510], by: bus, minutes: 130, how: "Coaches leave level 1 about hourly; a taxi takes 90 minutes." }
  - { name: North Pattaya bus terminal, is: coach, at: [12.9495, 100.9030], by: taxi, minutes: 15, how: "Shared pick-ups meet the Bangkok coaches." }
dishes:
  - { name: crab in yellow curry, for: meal, about: "Stir-fried with egg, celery and curry powder." }
  - { name: som tam, for: meal, about: "Pounded green papaya with lime, chilli and fish sauce." }
  - { name: khao lam, for: snack, diets: [vegetarian], about: "Coconut sticky rice roasted in a bamboo tube." }
sights:
  - { name: Sanctuary of Truth, is: temple, area: Naklua, at: [12.9728, 100.8891], fame: 5, minutes: 110, tags: [architecture, art], setting: mixed, price: 2, hours: "08:30-17:00",
      why: "A hundred metres of carved timber", about: "Work began in 1981 and goes on, so visitors wear hard hats." }
  - { name: Koh Larn beaches, aka: [Tawaen Beach, Ko Lan], is: beach, area: Koh Larn, at: [12.9255, 100.7785], fame: 5, minutes: 220, tags: [beach], setting: outdoor, price: 1, hours: "08:00-17:00", best: morning, kids: great,
      why: "White sand a ferry ride away", about: "Tawaen is the busiest, and pick-ups cross to calmer Samae and Tien." }
  - { name: Nong Nooch Tropical Garden, is: garden, area: Jomtien, at: [12.7660, 100.9340], fame: 4, minutes: 180, tags: [nature], setting: outdoor, price: 2, hours: "08:00-18:00", kids: great,
      why: "Topiary and life-size dinosaurs", about: "Raised walkways cross a huge palm collection; the elephant show is best skipped." }
  - { name: Tiffany's Show, is: show, area: Central Pattaya, at: [12.9490, 100.8885], fame: 4, minutes: 75, tags: [music, nightlife], setting: indoor, price: 3, hours: "18:00-19:15,19:30-20:45,21:00-22:15", best: evening, book: advised,
      why: "Transgender cabaret since 1974", about: "An hour of feathers and lip-synched numbers, three times a night." }
  - { name: Big Buddha, aka: [Wat Phra Yai], is: temple, area: Central Pattaya, at: [12.9142, 100.8686], fame: 4, minutes: 35, tags: [religion, views], setting: outdoor, price: 0, hours: "07:00-19:00",
      why: "A serpent stair to a golden figure", about: "Smaller Buddhas around it stand for the days of the week." }
  - { name: Walking Street, is: nightlife, area: Central Pattaya, at: [12.9265, 100.8730], fame: 4, minutes: 60, tags: [nightlife], setting: outdoor, price: 0, hours: "20:00-02:00", best: evening, kids: no,
      why: "The neon strip, for adults only", about: "Go-go bars, clubs and rock bands; check each bill." }
  - { name: Pattaya Viewpoint, aka: [Khao Phra Tamnak], is: viewpoint, area: Central Pattaya, at: [12.9217, 100.8662], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "07:00-21:00", best: sunset,
      why: "The whole crescent of the bay", about: "A terrace beside the shrine of the Thai navy's founder." }
  - { name: Jomtien Beach, is: beach, area: Jomtien, at: [12.8900, 100.8730], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Deckchairs and roving prawn sellers", about: "Six kilometres of sand favoured by Thai weekenders." }
  - { name: Pattaya Floating Market, is: market, area: Jomtien, at: [12.8680, 100.9045], fame: 3, minutes: 75, tags: [shopping, food], setting: mixed, price: 1, hours: "09:00-18:00",
      why: "Regional snacks on wooden walkways", about: "It was built for visitors in 2008 and charges entry." }
  - { name: Ramayana Water Park, is: theme-park, area: Jomtien, at: [12.7510, 100.9620], fame: 3, minutes: 270, tags: [adventure], setting: outdoor, price: 3, hours: "Th-Tu 11:00-18:00", kids: great,
      why: "Big slides and a long lazy river", about: "Thailand's largest water park lies among hills south of town." }
  - { name: Buddha Mountain, aka: [Khao Chi Chan], is: landmark, area: Jomtien, at: [12.7650, 100.9570], fame: 3, minutes: 25, tags: [religion, art], setting: outdoor, price: 0, hours: "08:00-17:30",
      why: "A gold outline on a quarry face", about: "The image is over a hundred metres tall and was traced by laser." }
  - { name: Lan Pho Market, is: market, area: Naklua, at: [12.9750, 100.9060], fame: 2, minutes: 50, tags: [food, local-life], setting: mixed, price: 0, hours: "07:00-17:00", best: morning,
      why: "Buy seafood and have it grilled", about: "Families eat it on mats in the park alongside." }
eateries:
  - { name: Mum Aroi Naklua, area: Naklua, at: [12.9785, 100.9120], cuisine: [thai, seafood], price: 2, serves: [lunch, dinner], hours: "11:00-21:30", why: "Crab and sea bass at the water's edge" }
  - { name: Cabbages & Condoms, area: Central Pattaya, at: [12.9145, 100.8560], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", why: "Sea terraces that fund a health charity" }
  - { name: The Glass House, area: Jomtien, at: [12.8480, 100.9020], cuisine: [thai, seafood], price: 3, serves: [lunch, dinner], hours: "11:00-23:00", book: advised, why: "White tables on the sand" }
  - { name: Pier 21 food court, area: Central Pattaya, at: [12.9500, 100.8900], cuisine: [thai], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-21:30", kids: great, why: "Street prices inside Terminal 21" }
