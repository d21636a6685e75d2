name: Bruges
aka: [Brugge, Brujas, Brügge]
depth: short
country: BE
region: europe
timeZone: Europe/Brussels
at: [51.2085, 3.2245]
categories: [city]
tagline: A medieval port the sea left behind
expect: "Bruges was among the richest towns in Europe until its channel silted up, which preserved the brick gables and the paintings. Day trippers swamp the middle from eleven to five, so stay the night and walk the eastern canals. Many city museums close on Wednesdays."
highlights: [Canals after the coaches leave, Van Eyck and Memling where they worked, The bells from inside the Belfry]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 3]
climate:
  highC: [7, 8, 11, 14, 17, 20, 22, 22, 19, 15, 10, 7]
  lowC: [1, 1, 3, 5, 9, 12, 14, 13, 11, 8, 5, 2]
  rainDays: [12, 11, 10, 9, 9, 9, 10, 10, 10, 12, 14, 14]
closingDays: Jan 1,Dec 25 off
transport: { mode: bus, kmh: 15, accessMinutes: 12, advice: "The centre is half an hour across on foot, all of it cobbled. Buses from the station take bank cards." }
areas:
  - { name: Centre, at: [51.2065, 3.2250], stay: true, about: "The two main squares and the museum streets south of them." }
  - { name: Sint-Anna, at: [51.2135, 3.2360], stay: true, about: "Quiet rows of cottages out to the ramparts." }
hubs:
  - { name: Bruges station, is: station, at: [51.1972, 3.2172], by: walk, minutes: 20, how: "Walk in past the Minnewater, or take a bus to the centre." }
  - { name: Brussels Airport, is: airport, code: BRU, at: [50.8980, 4.4830], by: train, minutes: 115, how: "Trains take about an hour and a half, some with a change in Brussels." }
dishes:
  - { name: stoofvlees, for: meal, about: "Beef braised in brown beer, with chips." }
  - { name: shrimp croquettes, for: snack, about: "Grey North Sea shrimps in a crisp, runny roll." }
  - { name: pralines, for: snack, about: "Filled chocolates, sold by weight." }
sights:
  - { name: Belfry and Markt, aka: [Belfry of Bruges, Belfort], is: viewpoint, area: Centre, at: [51.2082, 3.2247], fame: 5, minutes: 65, tags: [views, history], setting: mixed, price: 2, hours: "10:00-18:00", effort: hard, book: advised,
      why: "366 steps past a working carillon", about: "The slightly leaning tower guarded the town's charters above the market square." }
  - { name: Canal boat trip, is: boat, area: Centre, at: [51.2070, 3.2270], fame: 5, minutes: 45, tags: [views], setting: outdoor, price: 2, hours: "Mar 7-Nov 10 10:00-17:30", kids: great,
      why: "Back gardens and very low bridges", about: "Open boats from five jetties all follow the same half-hour route." }
  - { name: Rozenhoedkaai, is: viewpoint, area: Centre, at: [51.2073, 3.2280], fame: 4, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The canal corner on every postcard", about: "Timber fronts and the Belfry are reflected in a bend of the Dijver." }
  - { name: Basilica of the Holy Blood, aka: [Burg], is: church, area: Centre, at: [51.2082, 3.2267], fame: 4, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "10:00-17:15",
      why: "A crusader relic on the Burg", about: "A painted upper chapel sits on a bare Romanesque one." }
  - { name: Groeninge Museum, aka: [Groeningemuseum], is: gallery, area: Centre, at: [51.2055, 3.2267], fame: 4, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Th-Tu 09:30-17:00", kids: dull,
      why: "Van Eyck, down to the last wrinkle", about: "A dozen rooms cover six centuries of Flemish painting." }
  - { name: Church of Our Lady, aka: [Onze-Lieve-Vrouwekerk], is: church, area: Centre, at: [51.2047, 3.2245], fame: 4, minutes: 40, tags: [art, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:30-17:00; Su 13:30-17:00",
      why: "A Michelangelo bought by cloth traders", about: "The marble Madonna shares the church with two gilded Burgundian tombs." }
  - { name: St John's Hospital, aka: [Sint-Janshospitaal], is: museum, area: Centre, at: [51.2040, 3.2240], fame: 3, minutes: 65, tags: [art, history], setting: indoor, price: 2, hours: "Tu,Th-Su 09:30-17:00",
      why: "Memlings in a medieval sick ward", about: "He painted the St Ursula shrine for the nuns who nursed here." }
  - { name: Beguinage, aka: [Begijnhof Ten Wijngaerde], is: garden, area: Centre, at: [51.2012, 3.2228], fame: 4, minutes: 30, tags: [history, religion], setting: outdoor, price: 0, hours: "07:00-18:00", everyDay: true,
      why: "White houses round a hushed green", about: "Daffodils cover the lawn of this women's community in March." }
  - { name: Minnewater, is: park, area: Centre, at: [51.1993, 3.2245], fame: 3, minutes: 30, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Swans on the old barge dock", about: "A gunpowder tower stands by the bridge at the far end." }
  - { name: De Halve Maan Brewery, is: activity, area: Centre, at: [51.2025, 3.2242], fame: 3, minutes: 70, tags: [food], setting: indoor, price: 2, hours: "11:00-17:00", effort: moderate, book: advised, kids: dull,
      why: "A brewery with its own beer pipeline", about: "The tour climbs to the roof and ends with a Brugse Zot." }
  - { name: Choco-Story, is: museum, area: Centre, at: [51.2108, 3.2263], fame: 2, minutes: 65, tags: [food], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "From cocoa bean to praline", about: "A demonstration and samples follow the history." }
  - { name: Windmills on the ramparts, aka: [Sint-Janshuismolen], is: park, area: Sint-Anna, at: [51.2158, 3.2392], fame: 3, minutes: 45, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Four mills and no crowds", about: "They stand on grassy mounds north of the Kruispoort gate." }
eateries:
  - { name: Café Vlissinghe, area: Sint-Anna, at: [51.2125, 3.2315], cuisine: [belgian, pub], price: 1, serves: [lunch, drinks], hours: "We-Sa 11:30-21:00; Su 11:30-18:00",
      why: "Soup by the stove in a pub of 1515" }
  - { name: Cambrinus, area: Centre, at: [51.2097, 3.2262], cuisine: [belgian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00", book: advised,
      why: "Flemish stews and 400 beers" }
  - { name: Breydel De Coninc, area: Centre, at: [51.2085, 3.2258], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Fr-Tu 12:00-14:00,18:00-21:00",
      why: "Mussels and eel between the squares" }
  - { name: De Bron, area: Centre, at: [51.2015, 3.2265], cuisine: [vegetarian], price: 1, serves: [lunch], diets: [vegetarian, vegan], hours: "Mo-Fr 11:45-14:00",
      why: "One meat-free plate in three sizes" }
