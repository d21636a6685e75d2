name: Nassau
aka: [New Providence, Paradise Island, Bahamas]
depth: short
country: BS
region: latin-america
timeZone: America/Nassau
at: [25.0780, -77.3430]
categories: [beach]
rhythm: beach
tagline: Pink porticoes and conch shacks
expect: >-
  The Bahamian capital is a small Georgian port between two enormous resorts, with very clear water on every side.
  Several cruise ships call most days and downtown shuts when they sail. Food is dear, with service and tax added. Governments warn against the beach jet-ski operators.
highlights: [Conch salad at Arawak Cay, Sharks and rays at Atlantis, A staircase cut through solid rock]
bestMonths: [1, 2, 3, 4, 5, 12]
nights: [3, 5]
climate:
  highC: [26, 26, 27, 28, 30, 31, 32, 32, 32, 30, 28, 27]
  lowC: [18, 18, 19, 20, 22, 24, 25, 25, 24, 23, 21, 19]
  rainDays: [6, 5, 6, 6, 9, 14, 15, 17, 16, 13, 8, 7]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: taxi, kmh: 26, accessMinutes: 8, advice: "Confirm taxi fares before setting off. Jitney 10 runs between downtown and Cable Beach until early evening for small change." }
areas:
  - { name: Downtown, at: [25.0770, -77.3440], stay: true, about: "Bay Street, the cruise wharf and the ridge behind." }
  - { name: Paradise Island, at: [25.0830, -77.3180], stay: true, about: "Resort land over the toll bridge." }
  - { name: West Bay, at: [25.0760, -77.3850], stay: true, about: "The shore road from Arawak Cay to Cable Beach." }
hubs:
  - { name: Lynden Pindling Airport, is: airport, code: NAS, at: [25.0490, -77.4640], by: taxi, minutes: 30, how: "Taxis charge set zone fares, and there is no useful bus." }
  - { name: Nassau Cruise Port, is: port, at: [25.0800, -77.3410], by: walk, minutes: 5, how: "Bay Street is one block from the gate." }
dishes:
  - { name: conch salad, for: meal, about: "Raw conch diced with onion, sour orange and hot pepper." }
  - { name: guava duff, for: snack, about: "A steamed fruit roll under rum butter sauce." }
  - { name: sky juice, for: drink, about: "Gin, coconut water and condensed milk." }
sights:
  - { name: Atlantis Aquaventure, aka: [Atlantis Paradise Island], is: theme-park, area: Paradise Island, at: [25.0850, -77.3230], fame: 5, minutes: 300, tags: [adventure, animals], setting: outdoor, price: 4, hours: "10:00-17:00", book: required, kids: great, everyDay: true,
      why: "A water slide through a shark tank", about: "Day passes are limited and include the resort's lagoons and aquarium tunnels." }
  - { name: Cable Beach, is: beach, area: West Bay, at: [25.0740, -77.3900], fame: 5, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Flat, clear water for easy swims", about: "The public way in is at Goodman's Bay, just east of Baha Mar." }
  - { name: Queen's Staircase, is: landmark, area: Downtown, at: [25.0733, -77.3376], fame: 4, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00", effort: moderate, everyDay: true,
      why: "A gorge hewn by enslaved workers", about: "The steps rise between ferny walls to little Fort Fincastle." }
  - { name: Cabbage Beach, is: beach, area: Paradise Island, at: [25.0860, -77.3130], fame: 4, minutes: 150, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Three kilometres of ocean sand", about: "The eastern end is nearly empty, and winter brings a strong undertow." }
  - { name: Arawak Cay Fish Fry, is: nightlife, area: West Bay, at: [25.0805, -77.3600], fame: 4, minutes: 80, tags: [food, music, local-life], setting: outdoor, price: 0, hours: "12:00-23:00", best: evening,
      why: "Dominoes, beer and rake-and-scrape", about: "Bahamians fill this row of painted shacks on Sunday nights." }
  - { name: Blue Lagoon Island trip, is: boat, area: Paradise Island, at: [25.0795, -77.3205], fame: 4, minutes: 300, tags: [beach], setting: outdoor, price: 4, hours: "09:30-14:45", book: required, kids: great,
      why: "Hammocks round a shallow inlet", about: "A ferry takes day guests out to a private cay, with lunch provided." }
  - { name: National Art Gallery of The Bahamas, is: gallery, area: Downtown, at: [25.0755, -77.3475], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 2, hours: "We-Sa 10:00-17:00",
      why: "Amos Ferguson's house-paint visions", about: "Villa Doyle, a judge's home of the 1860s, shows the islands' own artists." }
  - { name: Pirates of Nassau, is: museum, area: Downtown, at: [25.0772, -77.3447], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 2, hours: "Mo-Sa 09:00-16:00", kids: great,
      why: "Board a sloop in Blackbeard's port", about: "Dim tableaux explain the years when pirates ran the town." }
  - { name: John Watling's Distillery, is: activity, area: Downtown, at: [25.0745, -77.3487], fame: 3, minutes: 45, tags: [food, history], setting: mixed, price: 0, hours: "10:00-17:30", kids: dull,
      why: "Rum barrels on an estate of 1789", about: "The short tour is free and finishes at the bar." }
  - { name: Fort Charlotte, is: castle, area: West Bay, at: [25.0775, -77.3565], fame: 3, minutes: 45, tags: [history, views], setting: mixed, price: 1, hours: "09:00-16:00",
      why: "Cannon that never saw a battle", about: "A dry moat and rock-cut passages overlook the harbour mouth." }
  - { name: Ardastra Gardens, is: zoo, area: West Bay, at: [25.0745, -77.3620], fame: 3, minutes: 90, tags: [animals, nature], setting: outdoor, price: 3, hours: "We-Su 09:00-16:00", kids: great,
      why: "Flamingos that march on command", about: "This small garden zoo also keeps Bahama parrots and rock iguanas." }
  - { name: Straw Market, is: market, area: Downtown, at: [25.0784, -77.3440], fame: 3, minutes: 30, tags: [shopping], setting: indoor, price: 0, hours: "09:00-17:00", best: morning,
      why: "Plaited bags and brisk bargaining", about: "Ask which pieces were woven locally, since much is imported." }
eateries:
  - { name: Graycliff, area: Downtown, at: [25.0760, -77.3457], cuisine: [european], price: 4, serves: [dinner], hours: "18:30-21:30", book: required, kids: dull, why: "A dressy mansion with a huge cellar" }
  - { name: Athena Café, area: Downtown, at: [25.0779, -77.3420], cuisine: [greek], price: 2, serves: [lunch], diets: [vegetarian], hours: "Mo-Sa 10:00-16:00", why: "Greek plates on a Bay Street balcony" }
  - { name: Twin Brothers, area: West Bay, at: [25.0803, -77.3597], cuisine: [bahamian], price: 2, serves: [lunch, dinner], hours: "11:30-22:30", why: "Cracked conch with peas and rice" }
  - { name: The Poop Deck, area: Downtown, at: [25.0745, -77.3170], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Pick your fish above the yacht haven" }
