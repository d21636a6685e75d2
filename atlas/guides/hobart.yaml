name: Hobart
aka: [nipaluna, Tasmania]
depth: full
country: AU
region: oceania
timeZone: Australia/Hobart
at: [-42.8835, 147.3310]
categories: [adventure, hidden-gems]
rhythm: nature
tagline: Sandstone port under a wild mountain
expect: >-
  Hobart is a small harbour capital of Georgian warehouses, with an alpine summit half an hour from the docks and a deliberately provoking art museum upriver.
  Convict ruins, sea cliffs and giant trees are day trips. Bring a warm layer in any month, and plan around the Saturday market and Mona's closed days.
  Kitchens shut early, and many rest on Monday and Tuesday.
highlights: [The ferry to Mona, Saturday at Salamanca Market, The summit of kunanyi, Convict history at Port Arthur]
bestMonths: [1, 2, 3, 4, 11, 12]
nights: [3, 6]
climate:
  highC: [23, 22, 21, 18, 15, 13, 13, 14, 16, 18, 19, 21]
  lowC: [13, 13, 11, 9, 8, 5, 5, 5, 7, 8, 10, 11]
  rainDays: [6, 5, 6, 7, 7, 8, 8, 9, 9, 9, 8, 7]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 36
  accessMinutes: 8
  advice: >-
    Walk the waterfront and Battery Point, and use the ferry for Mona and the Explorer Bus for the mountain. Day trips need a car or a tour.
    Drive slowly between dusk and dawn, when wallabies are all over the roads.
  links: [[Waterfront, Wellington Park, car, 35], [Battery Point, Wellington Park, car, 35], [North Hobart, Wellington Park, car, 40], [South Hobart, Wellington Park, car, 28], [Berriedale, Wellington Park, car, 50], [Waterfront, Berriedale, ferry, 35]]
areas:
  - { name: Waterfront, aka: [City centre, Sullivans Cove], at: [-42.8825, 147.3315], stay: true, about: "Fishing docks and the shopping streets just behind." }
  - { name: Battery Point, aka: [Salamanca], at: [-42.8890, 147.3330], stay: true, about: "Whalers' warehouses with a village of cottages above." }
  - { name: North Hobart, aka: [Queens Domain], at: [-42.8710, 147.3200], about: "A restaurant strip, and parkland running to the river." }
  - { name: South Hobart, at: [-42.8945, 147.3000], about: "A shaded valley along the rivulet." }
  - { name: Wellington Park, at: [-42.9050, 147.2430], about: "Forest and dolerite cliffs behind the city." }
  - { name: Berriedale, at: [-42.8127, 147.2612], about: "A northern suburb with Mona on its peninsula." }
  - { name: Brighton, at: [-42.7080, 147.2700], about: "Dry farmland beyond the northern suburbs." }
  - { name: Coal River Valley, at: [-42.7360, 147.4380], about: "Vineyards around the Georgian village of Richmond." }
  - { name: Sandy Bay, aka: [Mount Nelson], at: [-42.9180, 147.3480], about: "Well-off riverside suburbs to the south." }
hubs:
  - { name: Hobart Airport, is: airport, code: HBA, at: [-42.8372, 147.5050], by: bus, minutes: 30, how: "SkyBus runs to Brooke Street Pier and the main hotels." }
dishes:
  - { name: a scallop pie, for: snack, about: "Whole scallops in mild curry sauce, in pastry." }
  - { name: Tasmanian oysters, for: snack, about: "Cold-water Pacifics, opened to order." }
  - { name: blue-eye and chips, for: meal, about: "Firm deep-sea trevalla from the dockside punts." }
  - { name: wallaby, for: meal, about: "Wild meat that is milder and finer than kangaroo." }
  - { name: Tasmanian whisky, for: drink, about: "Small-cask single malt, revived here in 1992." }
sights:
  - { name: Mona, aka: [Museum of Old and New Art], is: gallery, area: Berriedale, at: [-42.8127, 147.2612], fame: 5, minutes: 220, tags: [art, architecture], setting: indoor, price: 2, hours: "Th-Mo 10:00-17:00", book: required,
      why: "A gambler's underground art maze", about: "David Walsh's collection fills three levels cut into sandstone, with no labels.", tip: "Some works deal bluntly with sex and death; staff will show families a route round them." }
  - { name: kunanyi / Mount Wellington, aka: [Mount Wellington], is: viewpoint, area: Wellington Park, at: [-42.8960, 147.2372], fame: 5, minutes: 60, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, kids: great,
      why: "Southern Tasmania from 1,271 metres", about: "Boardwalks and a glass shelter sit among boulders at the end of the road.", tip: "It is about ten degrees colder than town, and snow can close the road in any month." }
  - { name: Salamanca Market, is: market, area: Battery Point, at: [-42.8866, 147.3320], fame: 5, minutes: 110, tags: [food, shopping, local-life], setting: outdoor, price: 0, hours: "Sa 08:30-15:00", best: morning,
      why: "Three hundred stalls every Saturday", about: "Huon pine, leatherwood honey and buskers line the old quay." }
  - { name: Salamanca Place, is: quarter, area: Battery Point, at: [-42.8870, 147.3335], fame: 4, minutes: 60, tags: [nightlife, history, art], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Pubs in 1830s sandstone warehouses", about: "Galleries by day give way to whisky bars under lit plane trees." }
  - { name: Battery Point lanes, aka: [Arthur Circus], is: quarter, area: Battery Point, at: [-42.8895, 147.3345], fame: 4, minutes: 60, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Mariners' cottages round a tiny green", about: "Climb Kelly's Steps and wander to Arthur Circus and St George's." }
  - { name: Constitution Dock, is: quarter, area: Waterfront, at: [-42.8828, 147.3328], fame: 4, minutes: 40, tags: [local-life, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Cray boats and the ocean race's finish", about: "The yachts from Sydney tie up here at New Year, near the old jam factory on Hunter Street." }
  - { name: Tasmanian Museum and Art Gallery, aka: [TMAG], is: museum, area: Waterfront, at: [-42.8818, 147.3320], fame: 4, minutes: 100, tags: [history, art, science], setting: indoor, price: 0, hours: "Tu-Su 10:00-16:00; Dec 26-Mar 10:00-16:00", kids: great,
      why: "Thylacines and the Black War", about: "The state collection is frank about what colonisation did to the island." }
  - { name: Cascades Female Factory, is: museum, area: South Hobart, at: [-42.8938, 147.2993], fame: 4, minutes: 85, tags: [history], setting: mixed, price: 2, hours: "09:30-16:30", kids: dull,
      why: "Where convict women were put to work", about: "Guides bring the bare, sunless yards to life." }
  - { name: Bonorong Wildlife Sanctuary, is: zoo, area: Brighton, at: [-42.7085, 147.2715], fame: 4, minutes: 120, tags: [animals], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great, everyDay: true,
      why: "Devils, wombats and hand-fed kangaroos", about: "Tickets pay for a statewide rescue service and include a keeper's tour." }
  - { name: Royal Tasmanian Botanical Gardens, is: garden, area: North Hobart, at: [-42.8655, 147.3305], fame: 4, minutes: 85, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00", everyDay: true,
      why: "A chilled house of subantarctic plants", about: "Convict-built walls shelter gardens begun in 1818." }
  - { name: Mawson's Huts Replica Museum, is: museum, area: Waterfront, at: [-42.8830, 147.3320], fame: 3, minutes: 45, tags: [history, science], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "An Antarctic base, plank for plank", about: "Eighteen men wintered in a hut like this at the windiest place on the coast." }
  - { name: Cascade Brewery, is: activity, area: South Hobart, at: [-42.8960, 147.2935], fame: 3, minutes: 90, tags: [food, history], setting: mixed, price: 2, hours: "We-Su 11:00-17:00", book: advised, kids: no,
      why: "Australia's oldest working brewery", about: "Tours go behind the Gothic front and finish in the garden bar.", tip: "Wear long trousers and closed shoes." }
  - { name: Hobart Convict Penitentiary, aka: [The Tench], is: museum, area: Waterfront, at: [-42.8772, 147.3268], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 2, hours: "We-Su 10:00-16:00", book: advised, kids: dull,
      why: "Cells beneath a chapel floor", about: "A guided visit passes through courtrooms and tunnels to the gallows." }
  - { name: Maritime Museum of Tasmania, is: museum, area: Waterfront, at: [-42.8822, 147.3312], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "10:00-16:30",
      why: "Whaling, wrecks and bark canoes", about: "Volunteers keep models and figureheads in the old Carnegie library." }
  - { name: Farm Gate Market, is: market, area: Waterfront, at: [-42.8812, 147.3245], fame: 3, minutes: 55, tags: [food, local-life], setting: outdoor, price: 0, hours: "Su 08:30-13:00", best: morning,
      why: "Sunday breakfast with the growers", about: "A block of Bathurst Street closes for produce and food stalls." }
  - { name: Richmond Bridge and village, aka: [Richmond Bridge], is: quarter, area: Coal River Valley, at: [-42.7337, 147.4395], fame: 4, minutes: 75, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A convict-built bridge of 1825", about: "Ducks gather under its arches at the end of a street of stone inns and bakeries." }
  - { name: Richmond Gaol, is: museum, area: Coal River Valley, at: [-42.7363, 147.4390], fame: 3, minutes: 45, tags: [history], setting: mixed, price: 1, hours: "09:00-17:00", kids: great,
      why: "Shut yourself in a solitary cell", about: "The country's oldest intact prison predates Port Arthur." }
  - { name: Mount Nelson Signal Station, is: viewpoint, area: Sandy Bay, at: [-42.9245, 147.3435], fame: 3, minutes: 35, tags: [views, history], setting: outdoor, price: 0, hours: "09:00-21:00", best: sunset,
      why: "The view when the mountain is in cloud", about: "A semaphore post looks over the Derwent to Storm Bay." }
  - { name: Organ Pipes walk, is: hike, area: Wellington Park, at: [-42.9143, 147.2465], fame: 3, minutes: 180, tags: [nature, views], setting: outdoor, price: 0, hours: "Oct-May 24/7", effort: hard,
      why: "Beneath 120-metre dolerite columns", about: "A rocky track climbs from the Springs through snow gums." }
  - { name: Fern Tree to Silver Falls, is: hike, area: Wellington Park, at: [-42.9235, 147.2600], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A short loop under tree ferns", about: "The path follows the city's first water pipeline." }
  - { name: Hobart Rivulet track, is: nature, area: South Hobart, at: [-42.8880, 147.3190], fame: 2, minutes: 60, tags: [animals, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Wild platypus, minutes from the shops", about: "Watch the pools quietly early or late in the day." }
  - { name: Derwent ferry to Bellerive, is: boat, area: Waterfront, at: [-42.8850, 147.3330], fame: 2, minutes: 80, tags: [views, local-life], setting: mixed, price: 1, hours: "Mo-Fr 15:00-18:00; Sa 10:00-16:00",
      why: "City and mountain from the water", about: "A commuter boat crosses to a boardwalk on the eastern shore." }
  - { name: Lark cellar door, is: nightlife, area: Waterfront, at: [-42.8812, 147.3328], fame: 3, minutes: 55, tags: [food, nightlife], setting: indoor, price: 3, hours: "12:00-19:00", kids: no,
      why: "The malt that restarted an industry", about: "Tasting flights are poured in a brick store on Davey Street." }
  - { name: State Cinema, is: show, area: North Hobart, at: [-42.8715, 147.3140], fame: 2, minutes: 120, tags: [art, local-life], setting: indoor, price: 2, hours: "10:00-23:00", best: evening,
      why: "A film and a pinot in a 1913 house", about: "Small screens with sofas sit at the top of the restaurant strip." }
eateries:
  - { name: Mures Lower Deck, area: Waterfront, at: [-42.8820, 147.3342], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-20:30", kids: great, why: "Fish from the family's own boat" }
  - { name: Flippers, area: Waterfront, at: [-42.8824, 147.3332], cuisine: [fish-and-chips], price: 1, serves: [lunch, dinner], hours: "11:00-20:00", why: "Chips in a cone from a floating punt" }
  - { name: The Drunken Admiral, area: Waterfront, at: [-42.8810, 147.3350], cuisine: [seafood], price: 3, serves: [dinner], hours: "17:00-21:30", kids: great, book: advised, why: "Chowder amid nautical clutter" }
  - { name: Fish Frenzy, area: Waterfront, at: [-42.8840, 147.3335], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "11:00-20:00", why: "Scallops and flathead on the pier" }
  - { name: Templo, area: Waterfront, at: [-42.8815, 147.3185], cuisine: [italian], price: 4, serves: [dinner], hours: "Th-Mo 18:00-22:00", book: required, kids: no, why: "Handmade pasta for twenty people" }
  - { name: Fico, area: Waterfront, at: [-42.8848, 147.3275], cuisine: [italian, fine-dining], price: 4, serves: [dinner], hours: "Th-Sa 18:00-22:30", book: required, kids: no, why: "Tasmanian produce, Neapolitan ideas" }
  - { name: Urban Greek, area: Waterfront, at: [-42.8815, 147.3243], cuisine: [greek], price: 3, serves: [dinner], diets: [vegetarian], hours: "17:00-21:30", why: "Cretan banquets on Murray Street" }
  - { name: Jackman & McRoss, area: Battery Point, at: [-42.8897, 147.3325], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "07:00-15:00", why: "Scallop pies at the corner bakery" }
  - { name: Machine Laundry Café, area: Battery Point, at: [-42.8878, 147.3325], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-14:30", kids: great, why: "Brunch while the washing spins" }
  - { name: Ball & Chain Grill, area: Battery Point, at: [-42.8868, 147.3345], cuisine: [steak], price: 3, serves: [dinner], hours: "17:30-21:00", why: "Charcoal steaks in a convict store" }
  - { name: Da Angelo, area: Battery Point, at: [-42.8897, 147.3332], cuisine: [italian, pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "17:00-21:30", book: advised, kids: great, why: "The neighbourhood's trattoria" }
  - { name: Shipwright's Arms, area: Battery Point, at: [-42.8925, 147.3335], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-20:30", why: "Counter meals in a yachtsmen's pub" }
  - { name: Annapurna, area: North Hobart, at: [-42.8740, 147.3170], cuisine: [indian], price: 2, serves: [dinner], diets: [vegetarian, vegan], hours: "17:00-21:30", why: "Dosas and curries on Elizabeth Street" }
  - { name: Ginger Brown, area: South Hobart, at: [-42.8940, 147.3090], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-14:30", why: "Crumble and coffee before the mountain" }
  - { name: The Source, area: Berriedale, at: [-42.8118, 147.2595], cuisine: [australian], price: 4, serves: [lunch], diets: [vegetarian], hours: "Fr-Mo 12:00-15:00", book: advised, why: "Mona's tables of living moss" }
  - { name: Lost Freight, area: Wellington Park, at: [-42.9145, 147.2468], cuisine: [cafe], price: 1, serves: [lunch, snack], hours: "09:30-15:30", why: "Wallaby pies from a container" }
  - { name: Richmond Bakery, area: Coal River Valley, at: [-42.7355, 147.4370], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], hours: "07:30-17:00", why: "Pies and vanilla slice in a courtyard" }
dayTrips:
  - { name: Tasman Peninsula, at: [-43.1000, 147.8800], by: car, minutes: 85, around: car, how: "Follow the Arthur Highway through Sorell and Eaglehawk Neck.", about: "A natural prison edged by very high sea cliffs.",
      sights: [
        { name: Port Arthur Historic Site, aka: [Port Arthur], is: ruins, at: [-43.1460, 147.8510], fame: 5, minutes: 240, tags: [history], setting: mixed, price: 3, hours: "09:00-17:00", why: "The empire's prison, on a calm bay", about: "Some thirty buildings and ruins stand in parkland, and the ticket includes a harbour cruise." },
        { name: Tasman Arch, is: viewpoint, at: [-43.0420, 147.9505], fame: 3, minutes: 30, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "What is left of a giant sea cave", about: "A short loop also takes in the chasm called Devil's Kitchen." },
        { name: Tessellated Pavement, is: nature, at: [-43.0080, 147.9330], fame: 2, minutes: 25, tags: [nature, science], setting: outdoor, price: 0, hours: "24/7", why: "A shore that looks tiled by hand", about: "Salt has etched the siltstone into rectangles, seen at low tide." } ],
      eateries: [ { name: Port Arthur Lavender, at: [-43.1195, 147.8620], cuisine: [cafe], price: 2, serves: [lunch], hours: "10:00-15:30", why: "Lunch between purple rows and the bay" } ] }
  - { name: Bruny Island, at: [-43.2700, 147.3500], by: car, minutes: 95, around: car, how: "Drive to Kettering for the car ferry, and expect queues in summer.", about: "Two islands joined by a sand spit, known for oysters and cheese.",
      sights: [
        { name: The Neck lookout, aka: [Truganini Lookout], is: viewpoint, at: [-43.2690, 147.3485], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate, why: "Surf on one side, calm on the other", about: "Timber stairs climb a dune riddled with penguin burrows." },
        { name: Bruny Island wilderness cruise, is: boat, at: [-43.3620, 147.3480], fame: 4, minutes: 190, tags: [animals, adventure], setting: outdoor, price: 4, hours: "10:45-14:00", book: required, why: "Fur seals below 270-metre cliffs", about: "Open yellow boats leave Adventure Bay at 11 for the edge of the Southern Ocean." } ],
      eateries: [ { name: Get Shucked, at: [-43.1990, 147.3850], cuisine: [seafood], price: 2, serves: [lunch, snack], hours: "09:30-16:30", why: "Oysters opposite their own beds" } ] }
  - { name: Mount Field, at: [-42.6820, 146.7150], by: car, minutes: 80, around: car, how: "Follow the Derwent through New Norfolk, and buy a parks pass at the visitor centre.", about: "One of Tasmania's first national parks, rising from rainforest to moor.",
      sights: [
        { name: Russell Falls, is: nature, at: [-42.6800, 146.7140], fame: 4, minutes: 60, tags: [nature], setting: outdoor, price: 2, hours: "24/7", kids: great, why: "A tiered fall at the end of a flat path", about: "Pademelons feed among the ferns, and steps go on to Horseshoe Falls." },
        { name: Tall Trees Walk, is: hike, at: [-42.6810, 146.6990], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "24/7", why: "The tallest flowering plants on earth", about: "A kilometre of boardwalk winds under swamp gums nearly 80 metres high." } ] }
