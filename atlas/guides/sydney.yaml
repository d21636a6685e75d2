name: Sydney
aka: [Warrane]
depth: full
country: AU
region: oceania
timeZone: Australia/Sydney
at: [-33.8670, 151.2080]
categories: [city]
tagline: Ferries, surf and sandstone coves
expect: >-
  Sydney is wrapped round a drowned valley of bays and bushland, so the best days involve a ferry, a cliff walk and a swim.
  The centre is compact, but the beaches are forty minutes out. It is an early city, keen on breakfast, and an expensive one.
  The sun burns fast even under cloud, rain comes in heavy bursts, and you should swim only between the red and yellow flags.
highlights: [The Opera House from the water, The cliff path from Bondi to Coogee, The ferry to Manly, Laps in an ocean pool, A day in the Blue Mountains]
bestMonths: [3, 4, 9, 10, 11, 12]
nights: [4, 6]
climate:
  highC: [27, 27, 26, 24, 21, 18, 18, 19, 22, 23, 24, 26]
  lowC: [20, 20, 18, 15, 12, 10, 9, 10, 12, 15, 17, 18]
  rainDays: [8, 9, 10, 8, 8, 9, 7, 5, 6, 7, 8, 8]
closingDays: Dec 25 off
transport:
  mode: bus
  kmh: 18
  accessMinutes: 10
  advice: >-
    Tap a bank card on and off trains, metro, trams, buses and ferries; fares are capped each day. Ferries leave Circular Quay and are the cheapest harbour cruise.
    Bus 333 goes to Bondi, and trams run along George Street.
  links: [[Manly, Circular Quay, ferry, 45], [Manly, The Rocks, ferry, 50], [Manly, City centre, ferry, 55], [Manly, Darling Harbour, ferry, 65], [Manly, Surry Hills, ferry, 70], [Manly, Potts Point, ferry, 65], [Manly, Paddington, ferry, 75], [Manly, Bondi, ferry, 90], [Manly, Coogee, ferry, 95], [Manly, Watsons Bay, ferry, 80], [Manly, Newtown, ferry, 75], [Manly, Milsons Point, ferry, 60], [Manly, Mosman, bus, 40], [Mosman, Circular Quay, ferry, 35], [Mosman, The Rocks, ferry, 40], [Mosman, City centre, ferry, 45], [Mosman, Darling Harbour, ferry, 55], [Mosman, Surry Hills, ferry, 55], [Mosman, Potts Point, ferry, 55], [Mosman, Paddington, ferry, 60], [Mosman, Bondi, ferry, 80], [Mosman, Coogee, ferry, 85], [Mosman, Watsons Bay, ferry, 70], [Mosman, Newtown, ferry, 65], [Watsons Bay, Circular Quay, ferry, 40], [Watsons Bay, The Rocks, ferry, 45], [Watsons Bay, City centre, ferry, 50], [Watsons Bay, Milsons Point, ferry, 55], [Milsons Point, Circular Quay, ferry, 20], [Milsons Point, The Rocks, train, 22], [Milsons Point, City centre, train, 18], [Milsons Point, Potts Point, train, 30], [Newtown, City centre, train, 25], [Newtown, Circular Quay, train, 30]]
areas:
  - { name: Circular Quay, at: [-33.8610, 151.2125], stay: true, about: "The ferry wharves between the bridge and the Opera House." }
  - { name: The Rocks, at: [-33.8590, 151.2070], stay: true, about: "The convict town's lanes and pubs." }
  - { name: City centre, aka: [CBD], at: [-33.8710, 151.2090], stay: true, about: "Offices, arcades and colonial public buildings." }
  - { name: Darling Harbour, aka: [Haymarket], at: [-33.8740, 151.2010], stay: true, about: "Family attractions round an old dock, next to Chinatown." }
  - { name: Surry Hills, at: [-33.8860, 151.2110], stay: true, about: "Terraced streets with the thickest crop of restaurants." }
  - { name: Potts Point, aka: [Woolloomooloo], at: [-33.8700, 151.2240], stay: true, about: "Art deco flats above the naval wharf." }
  - { name: Paddington, at: [-33.8860, 151.2290], about: "Iron-lace balconies and fashion shops." }
  - { name: Bondi, at: [-33.8910, 151.2750], stay: true, about: "The best-known beach suburb, with no train." }
  - { name: Coogee, at: [-33.9205, 151.2570], about: "A family beach at the far end of the cliff path." }
  - { name: Watsons Bay, aka: [Vaucluse], at: [-33.8460, 151.2780], about: "Coves and mansions inside the harbour's south head." }
  - { name: Manly, at: [-33.7980, 151.2870], stay: true, about: "A holiday town between harbour and ocean." }
  - { name: Mosman, at: [-33.8380, 151.2440], about: "Wooded headlands on the north shore." }
  - { name: Milsons Point, at: [-33.8465, 151.2110], about: "The bridge's northern foot." }
  - { name: Newtown, at: [-33.8940, 151.1840], about: "Students, bands and vegan food in the inner west." }
hubs:
  - { name: Sydney Airport, aka: [Kingsford Smith Airport], is: airport, code: SYD, at: [-33.9361, 151.1662], by: train, minutes: 30, how: "The T8 line runs from both terminals to the City Circle, with a hefty station fee." }
  - { name: Central Station, is: station, at: [-33.8830, 151.2065], by: tram, minutes: 15, how: "Take a tram up George Street, or any City Circle train." }
  - { name: Overseas Passenger Terminal, is: port, at: [-33.8580, 151.2100], by: walk, minutes: 15, how: "Ships berth at Circular Quay, beside the trains and ferries." }
dishes:
  - { name: Sydney rock oysters, for: snack, about: "Small, creamy natives from the estuaries up and down the coast." }
  - { name: a meat pie, for: snack, about: "Beef and gravy in pastry, with tomato sauce or mushy peas on top." }
  - { name: avocado toast, for: meal, diets: [vegetarian], about: "The café breakfast that this city gave the world." }
  - { name: salt-and-pepper squid, for: meal, about: "A Cantonese dish now on every pub menu." }
  - { name: a lamington, for: snack, about: "A sponge cube dipped in chocolate and coconut." }
  - { name: a flat white, for: drink, about: "Espresso under thin, silky milk." }
sights:
  - { name: Sydney Opera House, is: landmark, area: Circular Quay, at: [-33.8572, 151.2151], fame: 5, minutes: 85, tags: [architecture, music], setting: mixed, price: 3, hours: "09:00-17:00", book: advised,
      why: "Inside Utzon's tiled sails", about: "An hour's tour enters the halls, and the steps and broadwalk are free." }
  - { name: Sydney Harbour Bridge walk, aka: [Sydney Harbour Bridge], is: landmark, area: The Rocks, at: [-33.8560, 151.2085], fame: 5, minutes: 55, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Across the Coathanger for nothing", about: "Stairs and a lift on Cumberland Street reach the footway on the Opera House side." }
  - { name: Bondi Beach, is: beach, area: Bondi, at: [-33.8910, 151.2770], fame: 5, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A kilometre of surf and show", about: "The north end is gentlest, while the south has a notorious rip." }
  - { name: Bondi to Coogee Walk, is: hike, area: Bondi, at: [-33.8955, 151.2745], fame: 5, minutes: 150, tags: [views, beach, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate, best: morning,
      why: "Six kilometres of cliffs and coves", about: "The path passes Tamarama, Bronte and a cemetery above the sea, with whales offshore in winter." }
  - { name: Manly Beach, is: beach, area: Manly, at: [-33.7965, 151.2885], fame: 4, minutes: 120, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Surf at the end of a great ferry ride", about: "The Corso leads from the wharf to sand backed by Norfolk pines." }
  - { name: Royal Botanic Garden, is: garden, area: Circular Quay, at: [-33.8642, 151.2166], fame: 4, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-17:00; Oct-Mar 07:00-18:30", everyDay: true,
      why: "Fig trees and cockatoos round a cove", about: "The colony's first farm has been a garden since 1816." }
  - { name: The Rocks lanes, is: quarter, area: The Rocks, at: [-33.8593, 151.2082], fame: 4, minutes: 65, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Alleys cut by convicts", about: "Nurses Walk, the Suez Canal and the Argyle Cut survived thanks to a builders' strike in the 1970s." }
  - { name: Taronga Zoo, is: zoo, area: Mosman, at: [-33.8433, 151.2413], fame: 4, minutes: 210, tags: [animals, views], setting: outdoor, price: 3, hours: "09:30-16:30", kids: great, effort: moderate, everyDay: true,
      why: "Koalas and giraffes with a skyline", about: "Take the bus from the wharf to the top gate and work your way downhill." }
  - { name: Art Gallery of New South Wales, is: gallery, area: City centre, at: [-33.8688, 151.2174], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00; We 10:00-22:00",
      why: "Aboriginal art and a wartime oil tank", about: "A sandstone temple of Australian painting stands beside glass pavilions opened in 2022." }
  - { name: Mrs Macquarie's Chair, is: viewpoint, area: Circular Quay, at: [-33.8597, 151.2225], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Opera House and bridge lined up", about: "A rock bench was carved on the point for a governor's wife in 1810." }
  - { name: BridgeClimb, is: activity, area: The Rocks, at: [-33.8574, 151.2078], fame: 4, minutes: 190, tags: [adventure, views], setting: outdoor, price: 4, hours: "09:00-19:00", book: required, effort: hard, kids: no,
      why: "Clipped on, to the top of the arch", about: "Groups in overalls climb to 134 metres; the minimum age is eight and cameras stay behind." }
  - { name: Queen Victoria Building, aka: [QVB], is: shop, area: City centre, at: [-33.8718, 151.2067], fame: 4, minutes: 35, tags: [architecture, shopping], setting: indoor, price: 0, hours: "Mo-Sa 09:00-18:00; Su 11:00-17:00",
      why: "Stained glass and hanging clocks", about: "A Romanesque market of 1898 fills a whole block." }
  - { name: Darling Harbour promenade, is: quarter, area: Darling Harbour, at: [-33.8725, 151.2005], fame: 4, minutes: 55, tags: [nightlife, views], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Lights on the water and a big playground", about: "A loop of Cockle Bay crosses the old Pyrmont swing bridge." }
  - { name: A performance at the Opera House, is: show, area: Circular Quay, at: [-33.8568, 151.2150], fame: 4, minutes: 150, tags: [music, art], setting: indoor, price: 4, hours: "Tu-Sa 19:00-22:00", best: evening, book: required, kids: dull,
      why: "Interval drinks over the harbour", about: "Six stages offer opera, symphony, drama and pop on most nights." }
  - { name: Bondi Icebergs Pool, is: activity, area: Bondi, at: [-33.8950, 151.2745], fame: 3, minutes: 65, tags: [sport, beach], setting: outdoor, price: 1, hours: "Fr-We 06:30-18:30",
      why: "Laps with waves breaking over you", about: "The unheated sea pool is open to all, except on Thursdays when it is cleaned." }
  - { name: Museum of Contemporary Art, aka: [MCA Australia], is: gallery, area: The Rocks, at: [-33.8600, 151.2090], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00",
      why: "Living Australian artists on the quay", about: "The old maritime board offices have a rooftop café facing the sails." }
  - { name: Hyde Park Barracks, is: museum, area: City centre, at: [-33.8696, 151.2127], fame: 3, minutes: 85, tags: [history], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Lie in a convict's hammock", about: "An audio trail follows the men who passed through and the Aboriginal people they displaced." }
  - { name: Australian Museum, is: museum, area: City centre, at: [-33.8743, 151.2133], fame: 3, minutes: 110, tags: [science, animals, history], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "Dinosaurs and everything that bites", about: "The country's first museum also has fine Pacific and First Nations galleries." }
  - { name: South Head Heritage Trail, aka: [Hornby Lighthouse], is: hike, area: Watsons Bay, at: [-33.8375, 151.2790], fame: 3, minutes: 65, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
      why: "A striped lighthouse at the Heads", about: "The path starts from Camp Cove and passes old cannon and a nudist beach." }
  - { name: The Gap, is: viewpoint, area: Watsons Bay, at: [-33.8437, 151.2850], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Ocean cliffs minutes from the wharf", about: "A fenced path follows the edge near where the Dunbar was wrecked in 1857." }
  - { name: Shelly Beach, is: beach, area: Manly, at: [-33.8005, 151.2977], fame: 3, minutes: 85, tags: [beach, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Snorkel with blue gropers", about: "A level seafront path from Manly ends at a sheltered marine reserve." }
  - { name: North Head, is: viewpoint, area: Manly, at: [-33.8220, 151.2985], fame: 3, minutes: 70, tags: [views, nature], setting: outdoor, price: 0, hours: "07:00-19:00", daylight: true,
      why: "The whole harbour from its gatepost", about: "The Fairfax Walk loops through heath to lookouts used for whale spotting." }
  - { name: Barangaroo Reserve, is: park, area: The Rocks, at: [-33.8570, 151.2012], fame: 3, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A headland rebuilt from a container port", about: "Ten thousand sandstone blocks step down to the water below native planting." }
  - { name: Observatory Hill, is: viewpoint, area: The Rocks, at: [-33.8592, 151.2047], fame: 3, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A picnic lawn beside the bridge", about: "Huge figs shade a bandstand next to the copper-domed observatory." }
  - { name: Pylon Lookout, is: viewpoint, area: The Rocks, at: [-33.8546, 151.2095], fame: 3, minutes: 45, tags: [views, history], setting: mixed, price: 2, hours: "10:00-16:00", effort: moderate,
      why: "Most of the climb's view, for far less", about: "Two hundred steps rise through displays on the bridge's riveters." }
  - { name: Sea Life Sydney Aquarium, is: aquarium, area: Darling Harbour, at: [-33.8696, 151.2021], fame: 3, minutes: 95, tags: [animals], setting: indoor, price: 3, hours: "10:00-17:00", kids: great, everyDay: true,
      why: "Sharks and rays overhead", about: "Glass tunnels run below the level of the harbour." }
  - { name: Australian National Maritime Museum, is: museum, area: Darling Harbour, at: [-33.8692, 151.1986], fame: 3, minutes: 120, tags: [history, science], setting: mixed, price: 2, hours: "10:00-16:00", kids: great,
      why: "Board a submarine and Cook's ship", about: "A destroyer and a replica Endeavour are moored outside the galleries." }
  - { name: Chinese Garden of Friendship, is: garden, area: Darling Harbour, at: [-33.8765, 151.2028], fame: 3, minutes: 45, tags: [nature, architecture], setting: outdoor, price: 1, hours: "10:00-17:00",
      why: "Willows and water dragons", about: "Guangzhou designed this walled garden for the 1988 bicentenary." }
  - { name: Chinatown, aka: [Dixon Street], is: quarter, area: Darling Harbour, at: [-33.8785, 151.2042], fame: 3, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The part of town that stays up", about: "Noodle shops and cream-puff queues spread into Thai and Korean streets." }
  - { name: Sydney Fish Market, is: market, area: Darling Harbour, at: [-33.8755, 151.1905], fame: 3, minutes: 65, tags: [food], setting: indoor, price: 0, hours: "07:00-16:00", best: morning,
      why: "Oysters shucked while you wait", about: "Fishmongers and grills trade under a wave-shaped roof on Blackwattle Bay." }
  - { name: Sydney Tower Eye, aka: [Sydney Tower], is: viewpoint, area: City centre, at: [-33.8705, 151.2089], fame: 3, minutes: 55, tags: [views], setting: indoor, price: 2, hours: "10:00-19:00",
      why: "Mountains to ocean from 250 metres", about: "The golden turret is entered through the Westfield centre." }
  - { name: Wendy Whiteley's Secret Garden, is: garden, area: Milsons Point, at: [-33.8432, 151.2082], fame: 3, minutes: 40, tags: [nature, art], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A widow's jungle on railway land", about: "Winding steps and odd sculptures fill a gully above Lavender Bay." }
  - { name: Luna Park, aka: [Luna Park Sydney], is: theme-park, area: Milsons Point, at: [-33.8477, 151.2100], fame: 3, minutes: 140, tags: [adventure, history], setting: outdoor, price: 3, hours: "Fr-Su 11:00-18:00", kids: great,
      why: "In through a giant grinning mouth", about: "The 1935 funfair keeps its wooden slides, and opens daily in school holidays." }
  - { name: Cockatoo Island trip, is: boat, area: Circular Quay, at: [-33.8608, 151.2103], fame: 3, minutes: 200, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-17:30", kids: great,
      why: "A prison and shipyard to roam freely", about: "Public ferries go under the bridge to cranes, tunnels and convict cells." }
  - { name: St Mary's Cathedral, is: church, area: City centre, at: [-33.8712, 151.2133], fame: 3, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00; Su 12:30-17:00",
      why: "Gothic in honey-coloured stone", about: "Its spires were added only in 2000." }
  - { name: Hyde Park and Anzac Memorial, aka: [Anzac Memorial], is: landmark, area: City centre, at: [-33.8757, 151.2109], fame: 3, minutes: 40, tags: [history, architecture], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "An art deco shrine down a fig avenue", about: "Visitors look down on a bronze soldier borne on a shield." }
  - { name: State Library of New South Wales, aka: [Mitchell Library], is: landmark, area: City centre, at: [-33.8663, 151.2129], fame: 3, minutes: 40, tags: [architecture, history, art], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "A great reading room and early views", about: "Upstairs galleries are hung to the ceiling with colonial paintings." }
  - { name: The Rocks Markets, is: market, area: The Rocks, at: [-33.8578, 151.2086], fame: 3, minutes: 45, tags: [shopping, food], setting: outdoor, price: 0, hours: "Sa,Su 10:00-17:00",
      why: "Weekend makers under canvas", about: "Stalls fill the top of George Street and Playfair Street." }
  - { name: Old pubs of The Rocks, is: nightlife, area: The Rocks, at: [-33.8579, 151.2058], fame: 3, minutes: 90, tags: [nightlife, history], setting: indoor, price: 2, hours: "12:00-23:00", best: evening, kids: no,
      why: "Schooners in 1840s sandstone bars", about: "Try the Hero of Waterloo for fiddles and the Lord Nelson for its own ales." }
  - { name: Opera Bar, is: nightlife, area: Circular Quay, at: [-33.8582, 151.2140], fame: 3, minutes: 60, tags: [nightlife, views], setting: outdoor, price: 2, hours: "11:00-23:00", best: evening, kids: dull,
      why: "A drink on the sea wall", about: "The long terrace below the forecourt faces the lit bridge; guard your chips from gulls." }
  - { name: White Rabbit Gallery, is: gallery, area: Surry Hills, at: [-33.8865, 151.2003], fame: 3, minutes: 65, tags: [art], setting: indoor, price: 0, hours: "We-Su 10:00-17:00; May 15-Jun,Nov 10-Dec 20 off",
      why: "Chinese art made since 2000", about: "A private collection in Chippendale that closes twice a year for a complete rehang." }
  - { name: King Street, is: quarter, area: Newtown, at: [-33.8965, 151.1800], fame: 3, minutes: 75, tags: [shopping, nightlife, local-life], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Second-hand books, murals and pubs", about: "Newtown's Victorian high street runs for two unbroken kilometres." }
  - { name: Paddington terraces, is: quarter, area: Paddington, at: [-33.8850, 151.2290], fame: 3, minutes: 65, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Street after street of iron lace", about: "Leave Oxford Street by William Street and wander down to Five Ways." }
  - { name: Paddington Markets, is: market, area: Paddington, at: [-33.8872, 151.2303], fame: 2, minutes: 50, tags: [shopping, art], setting: outdoor, price: 0, hours: "Sa 10:00-16:00",
      why: "Young designers in a churchyard", about: "Several Australian fashion labels began at these stalls." }
  - { name: Carriageworks Farmers Market, is: market, area: Newtown, at: [-33.8940, 151.1918], fame: 3, minutes: 55, tags: [food, local-life], setting: mixed, price: 0, hours: "Sa 08:00-13:00; Dec 24-Jan 12 off", best: morning,
      why: "Saturday breakfast in a railway shed", about: "Everything is grown or made in New South Wales." }
  - { name: Centennial Park, is: park, area: Paddington, at: [-33.8960, 151.2340], fame: 2, minutes: 85, tags: [nature, animals], setting: outdoor, price: 0, hours: "07:00-17:30", kids: great, everyDay: true,
      why: "Flying foxes and a wild play garden", about: "Cyclists and riders circle ponds and paperbark swamps." }
  - { name: Bronte Beach, is: beach, area: Bondi, at: [-33.9035, 151.2683], fame: 3, minutes: 80, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A rock pool and barbecues on the grass", about: "The surf is rough, but a ring of boulders makes a safe place to paddle." }
  - { name: Coogee Beach, is: beach, area: Coogee, at: [-33.9207, 151.2578], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Gentler water behind an offshore reef", about: "Wedding Cake Island takes the force out of the swell." }
  - { name: Wylie's Baths, is: activity, area: Coogee, at: [-33.9255, 151.2593], fame: 2, minutes: 65, tags: [beach, history], setting: outdoor, price: 1, hours: "07:00-17:00",
      why: "A tidal pool under a deck on stilts", about: "Sea urchins live on the natural floor of these 1907 baths." }
  - { name: Balmoral Beach, is: beach, area: Mosman, at: [-33.8250, 151.2515], fame: 2, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Calm harbour sand and a rotunda", about: "Enclosed baths and a 1930s esplanade face the Heads." }
  - { name: Bradleys Head walk, is: hike, area: Mosman, at: [-33.8490, 151.2455], fame: 2, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "Red gums framing the Opera House", about: "An easy bush track runs from the zoo wharf past a warship's mast." }
  - { name: Spit to Manly Walk, is: hike, area: Manly, at: [-33.7995, 151.2825], fame: 3, minutes: 220, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: hard,
      why: "Ten kilometres of harbour bushland", about: "From Manly wharf the track passes hidden beaches and Aboriginal engravings; return by bus." }
  - { name: Nielsen Park, aka: [Shark Beach], is: beach, area: Watsons Bay, at: [-33.8508, 151.2675], fame: 2, minutes: 90, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A summer-netted cove among mansions", about: "The Hermitage Foreshore track starts behind the headland." }
  - { name: Vaucluse House, is: museum, area: Watsons Bay, at: [-33.8555, 151.2735], fame: 2, minutes: 55, tags: [history, architecture], setting: mixed, price: 0, hours: "We-Su 10:00-16:00",
      why: "A colonial estate with its garden intact", about: "William Wentworth's Gothic villa keeps its kitchens and stables." }
  - { name: Museum of Sydney, is: museum, area: Circular Quay, at: [-33.8637, 151.2114], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "Where the first governor lived", about: "Displays deal with the meeting of the Gadigal and the First Fleet." }
  - { name: The Rocks Discovery Museum, is: museum, area: The Rocks, at: [-33.8586, 151.2085], fame: 2, minutes: 35, tags: [history], setting: indoor, price: 0, hours: "10:00-17:00",
      why: "What was dug up from the old slums", about: "Four rooms in a sandstone store include a mummified rat from the plague years." }
  - { name: Wild Life Sydney Zoo, is: zoo, area: Darling Harbour, at: [-33.8690, 151.2019], fame: 2, minutes: 70, tags: [animals], setting: indoor, price: 3, hours: "10:00-16:00", kids: great, everyDay: true,
      why: "Koalas without leaving the centre", about: "A compact, mostly covered collection of Australian animals." }
  - { name: University of Sydney Quadrangle, is: landmark, area: Newtown, at: [-33.8860, 151.1890], fame: 2, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Oxford with kangaroo gargoyles", about: "The cloisters were begun in the 1850s." }
  - { name: Chau Chak Wing Museum, is: museum, area: Newtown, at: [-33.8853, 151.1905], fame: 2, minutes: 65, tags: [history, art, science], setting: indoor, price: 0, hours: "Mo-Fr 10:00-17:00; Sa,Su 12:00-16:00; Dec 23-Jan 6 off",
      why: "Mummies and a Lego Pompeii", about: "The university's antiquities, insects and art share one concrete box." }
  - { name: Woolloomooloo Finger Wharf, is: quarter, area: Potts Point, at: [-33.8685, 151.2203], fame: 2, minutes: 35, tags: [architecture, history], setting: mixed, price: 0, hours: "24/7",
      why: "Four hundred metres of timber pier", about: "Wool conveyors hang inside, and warships berth next door." }
eateries:
  - { name: Bennelong, area: Circular Quay, at: [-33.8575, 151.2147], cuisine: [australian, fine-dining], price: 4, serves: [dinner], hours: "17:30-21:30", book: required, kids: no, why: "Dinner inside the smallest sail" }
  - { name: Cafe Sydney, area: Circular Quay, at: [-33.8622, 151.2109], cuisine: [australian, seafood], price: 4, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "Mo-Sa 12:00-22:00; Su 12:00-15:00", book: required, why: "The roof of the Customs House" }
  - { name: The Australian Heritage Hotel, area: The Rocks, at: [-33.8597, 151.2070], cuisine: [pub, pizza], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00", why: "Kangaroo and emu on one pizza" }
  - { name: The Glenmore, area: The Rocks, at: [-33.8587, 151.2074], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00", why: "Schnitzel on a harbour-view roof" }
  - { name: Mr. Wong, area: City centre, at: [-33.8641, 151.2081], cuisine: [cantonese], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,17:30-22:00", book: advised, why: "Roast duck down a back lane" }
  - { name: Mamak, area: Darling Harbour, at: [-33.8777, 151.2043], cuisine: [malaysian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-14:30,17:30-22:00", kids: great, why: "Roti flung in the front window" }
  - { name: Chat Thai, area: Darling Harbour, at: [-33.8795, 151.2065], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Thaitown's long-time favourite" }
  - { name: Bills Darlinghurst, area: Potts Point, at: [-33.8785, 151.2210], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:30-15:00", kids: great, why: "The original ricotta hotcakes" }
  - { name: Bourke Street Bakery, area: Surry Hills, at: [-33.8895, 151.2150], cuisine: [bakery], price: 1, serves: [breakfast, lunch, snack], hours: "07:00-16:00", why: "Pork and fennel sausage rolls" }
  - { name: Spice I Am, area: Surry Hills, at: [-33.8797, 151.2097], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-15:00,17:00-21:30", why: "Thai heat with no concessions" }
  - { name: Harry's Café de Wheels, area: Potts Point, at: [-33.8694, 151.2213], cuisine: [pies], price: 1, serves: [lunch, snack], hours: "10:00-22:00", why: "A pie under mash, peas and gravy" }
  - { name: Fratelli Paradiso, area: Potts Point, at: [-33.8686, 151.2252], cuisine: [italian], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Scampi pasta from a blackboard" }
  - { name: Icebergs Dining Room, area: Bondi, at: [-33.8951, 151.2743], cuisine: [italian], price: 4, serves: [lunch, dinner], hours: "We-Su 12:00-22:00", book: required, kids: dull, why: "A long lunch above the pool" }
  - { name: North Bondi RSL, area: Bondi, at: [-33.8903, 151.2825], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-21:00", why: "The beach view at veterans' club prices" }
  - { name: Coogee Pavilion, area: Coogee, at: [-33.9187, 151.2587], cuisine: [australian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great, why: "Pizza at the end of the coast walk" }
  - { name: Doyles on the Wharf, area: Watsons Bay, at: [-33.8432, 151.2812], cuisine: [fish-and-chips], price: 2, serves: [lunch], hours: "11:00-17:00", kids: great, why: "Fish and chips from an 1885 dynasty" }
  - { name: Hugos Manly, area: Manly, at: [-33.8000, 151.2840], cuisine: [italian, pizza], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "Sunset tables on the ferry wharf" }
  - { name: Bathers' Pavilion, area: Mosman, at: [-33.8222, 151.2508], cuisine: [australian], price: 3, serves: [lunch, dinner], hours: "12:00-21:00", why: "A bistro in 1920s changing rooms" }
  - { name: Thai Pothong, area: Newtown, at: [-33.8968, 151.1797], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,17:30-22:00", why: "King Street's big, ornate veteran" }
  - { name: Gelato Messina, area: Potts Point, at: [-33.8783, 151.2213], cuisine: [ice-cream], price: 1, serves: [snack], diets: [vegetarian], hours: "12:00-22:30", kids: great, why: "Forty flavours at the first branch" }
dayTrips:
  - { name: Blue Mountains, at: [-33.7200, 150.3200], by: train, minutes: 140, how: "Trains run hourly from Central to Katoomba, where bus 686 goes to the cliffs.", about: "A sandstone plateau cut by gorges full of eucalyptus haze.",
      sights: [
        { name: Three Sisters, aka: [Echo Point], is: viewpoint, at: [-33.7322, 150.3120], fame: 5, minutes: 55, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Three pillars over the Jamison Valley", about: "Terraces at Echo Point join a path along the cliff top." },
        { name: Scenic World, is: ride, at: [-33.7287, 150.3010], fame: 4, minutes: 140, tags: [views, adventure, nature], setting: outdoor, price: 3, hours: "10:00-16:00", book: advised, kids: great, why: "A 52-degree railway into rainforest", about: "One ticket also covers two cable cars and a boardwalk past old coal mines." } ] }
  - { name: Palm Beach, at: [-33.5950, 151.3230], by: bus, minutes: 110, how: "Take the B1 from Wynyard to Mona Vale and change to the 199.", about: "The last of the northern beaches, known from Home and Away.",
      sights: [
        { name: Barrenjoey Lighthouse, is: hike, at: [-33.5830, 151.3260], fame: 3, minutes: 85, tags: [views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, why: "Surf on one side, yachts on the other", about: "A short steep track climbs the headland at the tip of the spit." },
        { name: Palm Beach sands, is: beach, at: [-33.5985, 151.3250], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "Orange sand and a sheltered corner", about: "The south end has mild waves and a rock pool." } ] }
  - { name: Royal National Park, at: [-34.0850, 151.1510], by: train, minutes: 105, how: "Take the train to Cronulla and the hourly ferry to Bundeena.", about: "Heath and sea cliffs protected since 1879.",
      sights: [
        { name: Coast Track to Wedding Cake Rock, is: hike, at: [-34.0915, 151.1600], fame: 3, minutes: 150, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, why: "Boardwalks along white cliffs", about: "The rock itself is unstable and must be seen from behind the fence." },
        { name: Jibbon Beach, is: beach, at: [-34.0800, 151.1620], fame: 2, minutes: 85, tags: [beach, history], setting: outdoor, price: 0, hours: "24/7", why: "A swim and Dharawal rock engravings", about: "Whales and kangaroos are carved on the headland at the far end." } ] }
