name: Los Angeles
aka: [LA, L.A., Hollywood]
depth: full
country: US
region: north-america
timeZone: America/Los_Angeles
at: [34.0900, -118.3617]
categories: [city]
tagline: Studios, surf and canyon sunsets
expect: >-
  Los Angeles is dozens of towns spread between mountains and the Pacific, with the film industry, first-rate free museums and the country's best Mexican and Korean food.
  Crossing it can take ninety minutes, so keep each day to one side. Hollywood Boulevard is shabbier than its name, and homelessness is very visible there and downtown.
  The coast is often grey in May and June, and wildfires can close hill roads in autumn and winter.
highlights: [Dusk at Griffith Observatory, A working studio backlot, Cycling from Santa Monica to Venice, Art and gardens at the Huntington, Tacos and Korean barbecue]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [4, 7]
climate:
  highC: [20, 20, 21, 22, 23, 25, 28, 29, 28, 26, 23, 20]
  lowC: [9, 10, 11, 13, 15, 16, 18, 19, 18, 16, 12, 9]
  rainDays: [5, 5, 4, 2, 1, 0, 0, 0, 0, 1, 2, 4]
closingDays: Dec 25 off
transport:
  mode: car
  kmh: 26
  accessMinutes: 10
  advice: >-
    Hire a car or use ride apps, and stay off the freeways from 7 to 10 and from 3 to 7. Read parking signs closely and leave nothing on the seats.
    Metro trains are useful between Downtown, Hollywood and Universal, and out to Santa Monica, paid with a TAP card.
  links: [[Downtown, Santa Monica, car, 55], [Hollywood, Santa Monica, car, 50], [Hollywood, Venice, car, 55], [Griffith Park, Burbank, car, 28]]
areas:
  - { name: West Hollywood, at: [34.0880, -118.3700], stay: true, about: "Central and fairly walkable, with the Sunset Strip above it." }
  - { name: Hollywood, at: [34.1016, -118.3330], stay: true, about: "Old cinemas and souvenir shops, on the subway." }
  - { name: Downtown, aka: [DTLA], at: [34.0520, -118.2460], about: "Concert halls, markets and the oldest streets; avoid Skid Row, east of Main Street." }
  - { name: Griffith Park, aka: [Los Feliz], at: [34.1220, -118.2930], about: "Scrubby wild hills with a café district at their foot." }
  - { name: Miracle Mile, aka: [Fairfax], at: [34.0650, -118.3580], about: "Museum Row on Wilshire Boulevard." }
  - { name: Beverly Hills, at: [34.0720, -118.4010], stay: true, about: "Clipped hedges, tall palms and jewellers." }
  - { name: Westwood, aka: [Brentwood], at: [34.0630, -118.4480], about: "The university quarter and the hills beside the 405." }
  - { name: Santa Monica, at: [34.0130, -118.4950], stay: true, about: "A beach city where you can manage without a car." }
  - { name: Venice, at: [33.9880, -118.4690], stay: true, about: "Skaters, canals and costly boutiques." }
  - { name: Pacific Palisades, at: [34.0440, -118.5600], about: "Coastal bluffs that are rebuilding after the 2025 fire." }
  - { name: Burbank, aka: [Universal City], at: [34.1450, -118.3450], about: "Studio country, just over the hill." }
  - { name: Exposition Park, at: [34.0165, -118.2870], about: "Museums and the Olympic stadium beside USC." }
  - { name: Koreatown, at: [34.0615, -118.3000], about: "Dense blocks of strip-mall restaurants that stay up late." }
  - { name: Pasadena, at: [34.1400, -118.1400], about: "Bungalows and old money under the San Gabriel Mountains." }
hubs:
  - { name: Los Angeles International Airport, is: airport, code: LAX, at: [33.9440, -118.4030], by: taxi, minutes: 55, how: "Follow signs to the LAX-it pick-up lot for taxis and ride apps, or take the FlyAway bus to Union Station." }
  - { name: Hollywood Burbank Airport, is: airport, code: BUR, at: [34.1975, -118.3560], by: taxi, minutes: 35, how: "This small airport is a short ride over the Cahuenga Pass from Hollywood." }
  - { name: Los Angeles Union Station, is: station, at: [34.0562, -118.2365], by: taxi, minutes: 35, how: "Take a taxi, or the B Line subway to Hollywood." }
dishes:
  - { name: street tacos, for: meal, about: "Carne asada or pastor from a truck or a pavement grill, best after dark." }
  - { name: Korean barbecue, for: meal, about: "Short rib grilled at the table, with a dozen side dishes." }
  - { name: a French dip, for: meal, about: "A roast beef roll dunked in pan juices, invented downtown." }
  - { name: a Double-Double, for: meal, about: "In-N-Out's two-patty cheeseburger; animal style adds grilled onions." }
  - { name: a pink-box doughnut, for: snack, about: "From one of hundreds of Cambodian-run corner shops." }
  - { name: a fruit cup, for: snack, diets: [vegetarian, vegan, gluten-free], about: "Mango and jicama with lime and chilli, cut under a rainbow umbrella." }
sights:
  - { name: Griffith Observatory, is: museum, area: Griffith Park, at: [34.1184, -118.3004], fame: 5, minutes: 110, tags: [views, science, architecture], setting: mixed, price: 0, hours: "Tu-Fr 12:00-22:00; Sa,Su 10:00-22:00", best: sunset, kids: great,
      why: "City lights and a public telescope", about: "The 1935 domes look over the whole basin and across to the sign.", tip: "Parking is scarce and dear, so take the DASH bus from Vermont/Sunset." }
  - { name: Santa Monica Pier, is: landmark, area: Santa Monica, at: [34.0094, -118.4973], fame: 5, minutes: 75, tags: [views, beach], setting: outdoor, price: 0, hours: "06:00-22:00", best: sunset, kids: great, everyDay: true,
      why: "A Ferris wheel at the end of Route 66", about: "Anglers, buskers and a 1920s carousel share the planks." }
  - { name: Hollywood Walk of Fame, is: quarter, area: Hollywood, at: [34.1016, -118.3387], fame: 5, minutes: 45, tags: [history, music], setting: outdoor, price: 0, hours: "24/7",
      why: "Some 2,800 stars in the pavement", about: "The best stretch is the few blocks around Highland Avenue.", tip: "Costumed characters and people handing out CDs all expect money." }
  - { name: Universal Studios Hollywood, is: theme-park, area: Burbank, at: [34.1381, -118.3534], fame: 5, minutes: 420, tags: [adventure], setting: mixed, price: 4, hours: "10:00-18:00", kids: great, book: advised, everyDay: true,
      why: "Hogwarts, Mario and the backlot tram", about: "A theme park on two levels of a hillside, attached to a real studio." }
  - { name: Venice Beach Boardwalk, aka: [Venice Beach, Ocean Front Walk], is: quarter, area: Venice, at: [33.9860, -118.4730], fame: 4, minutes: 80, tags: [beach, local-life, sport], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Skate bowls and bodybuilders", about: "A scruffy parade of stalls and performers, best left by nightfall." }
  - { name: Hollywood Sign view, aka: [Lake Hollywood Park], is: viewpoint, area: Hollywood, at: [34.1272, -118.3255], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "07:00-18:00", daylight: true, everyDay: true,
      why: "The nine letters, with no hike", about: "The lawn of Lake Hollywood Park lies directly below them." }
  - { name: Warner Bros. Studio Tour, is: activity, area: Burbank, at: [34.1517, -118.3360], fame: 4, minutes: 180, tags: [history, art], setting: mixed, price: 4, hours: "Th-Mo 09:00-17:30; Jun-Aug 09:00-17:30", book: required,
      why: "Working sound stages and Central Perk", about: "Guides drive small carts round whichever sets are free that day; the minimum age is five." }
  - { name: The Broad, is: gallery, area: Downtown, at: [34.0545, -118.2505], fame: 4, minutes: 85, tags: [art], setting: indoor, price: 0, hours: "Tu-Fr 11:00-17:00; Sa,Su 10:00-18:00", book: advised,
      why: "Basquiat, Koons and a mirror room", about: "Big, bright post-war art fills one skylit floor; Kusama's room needs its own free booking." }
  - { name: LACMA, aka: [Los Angeles County Museum of Art], is: gallery, area: Miracle Mile, at: [34.0633, -118.3592], fame: 4, minutes: 140, tags: [art], setting: indoor, price: 3, hours: "Mo,Tu,Th 11:00-18:00; Fr 11:00-20:00; Sa,Su 10:00-19:00",
      why: "The West's largest art museum", about: "A grove of 202 old street lamps marks the way in to work from every continent." }
  - { name: Rodeo Drive, is: quarter, area: Beverly Hills, at: [34.0680, -118.4015], fame: 4, minutes: 55, tags: [shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Three blocks of window shopping", about: "Walk north from the Beverly Wilshire to the town's sign by its lily pond." }
  - { name: Walt Disney Concert Hall, is: landmark, area: Downtown, at: [34.0553, -118.2498], fame: 4, minutes: 45, tags: [architecture, music], setting: mixed, price: 0, hours: "10:00-15:00",
      why: "Gehry's steel sails and a roof garden", about: "Public stairs and walkways run in among the curves." }
  - { name: Grand Central Market, is: market, area: Downtown, at: [34.0508, -118.2490], fame: 4, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "08:00-21:00",
      why: "Neon and food counters since 1917", about: "Carnitas and pupusa stalls hold out among newer arrivals." }
  - { name: Original Farmers Market, aka: [The Grove], is: market, area: Miracle Mile, at: [34.0720, -118.3603], fame: 4, minutes: 70, tags: [food, shopping], setting: mixed, price: 0, hours: "10:00-19:00", best: morning, kids: great,
      why: "Pies and toffee in 1934 wooden stalls", about: "A free trolley links it with the Grove shopping street next door." }
  - { name: Academy Museum of Motion Pictures, is: museum, area: Miracle Mile, at: [34.0634, -118.3608], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 2, hours: "We-Mo 10:00-18:00",
      why: "Oscars, costumes and the Jaws shark", about: "The film academy's collection occupies a streamlined department store with a glass-domed terrace." }
  - { name: Santa Monica Beach, is: beach, area: Santa Monica, at: [34.0130, -118.5010], fame: 4, minutes: 120, tags: [beach, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wide sand and a cycle path to Venice", about: "Lifeguard towers watch cool surf; swim well away from the pier and never just after rain." }
  - { name: The Huntington, aka: [Huntington Library], is: garden, area: Pasadena, at: [34.1290, -118.1145], fame: 4, minutes: 210, tags: [nature, art], setting: mixed, price: 3, hours: "We-Mo 10:00-17:00; Jan 1,Jul 4,Dec 24 off", book: advised,
      why: "Cacti, Chinese pavilions and Blue Boy", about: "A railway heir's estate has 50 hectares of gardens around his British portraits." }
  - { name: Venice Canals, is: quarter, area: Venice, at: [33.9835, -118.4670], fame: 4, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Footbridges and ducks behind the beach", about: "Six waterways survive from a developer's Italian fantasy of 1905." }
  - { name: Getty Villa, is: museum, area: Pacific Palisades, at: [34.0450, -118.5650], fame: 4, minutes: 130, tags: [art, history, architecture], setting: mixed, price: 0, hours: "Fr-Mo 10:00-17:00; Jan 1,Jul 4 off", book: required,
      why: "A Roman country house by the Pacific", about: "Greek and Roman antiquities are shown in a copy of a villa at Herculaneum.", tip: "Its sister, the hilltop Getty Center, is shut for works from 15 March 2027 until spring 2028." }
  - { name: California Science Center, is: museum, area: Exposition Park, at: [34.0158, -118.2862], fame: 3, minutes: 130, tags: [science], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1 off", kids: great,
      why: "A kelp forest and hands-on galleries", about: "It is also the home of the shuttle Endeavour; check whether her new hall needs a ticket." }
  - { name: Natural History Museum, aka: [Natural History Museum of Los Angeles County], is: museum, area: Exposition Park, at: [34.0170, -118.2888], fame: 3, minutes: 140, tags: [science, animals], setting: indoor, price: 2, hours: "We-Mo 09:30-17:00; Jan 1,Jul 4 off", kids: great,
      why: "T. rex as baby, teenager and adult", about: "Dinosaurs, gems and old dioramas spread out from a marble rotunda." }
  - { name: TCL Chinese Theatre, aka: [Grauman's Chinese Theatre], is: landmark, area: Hollywood, at: [34.1020, -118.3410], fame: 4, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "09:00-22:00", everyDay: true,
      why: "Try your hands in Marilyn's prints", about: "Stars have been pressed into the forecourt's cement since 1927." }
  - { name: Hollywood Bowl, is: show, area: Hollywood, at: [34.1122, -118.3391], fame: 3, minutes: 160, tags: [music], setting: outdoor, price: 3, hours: "Jun 20-Sep 20 Tu,Th-Sa 19:30-22:40", best: evening, book: required,
      why: "A picnic and an orchestra outdoors", about: "The Philharmonic's summer home seats 17,500 in a canyon." }
  - { name: Paramount Studio Tour, is: activity, area: Hollywood, at: [34.0836, -118.3205], fame: 3, minutes: 130, tags: [history], setting: mixed, price: 4, hours: "Mo-Fr 09:00-16:30", book: required, kids: no,
      why: "The last big studio in Hollywood itself", about: "Small groups aged ten and over pass the Bronson Gate and a fake New York." }
  - { name: Hollywood Forever Cemetery, is: park, area: Hollywood, at: [34.0905, -118.3195], fame: 3, minutes: 55, tags: [history], setting: outdoor, price: 0, hours: "08:30-17:00",
      why: "Garland, Valentino and peacocks", about: "Film people lie around a lake that backs onto the Paramount lot." }
  - { name: Runyon Canyon, is: hike, area: Hollywood, at: [34.1055, -118.3490], fame: 3, minutes: 85, tags: [views, local-life], setting: outdoor, price: 0, hours: "06:30-18:00", best: morning, effort: moderate, everyDay: true,
      why: "The see-and-be-seen morning hike", about: "A dusty, shadeless loop busy with actors and loose dogs." }
  - { name: Mount Hollywood trail, is: hike, area: Griffith Park, at: [34.1212, -118.3005], fame: 3, minutes: 90, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-19:00", effort: moderate, everyDay: true,
      why: "Sea, valley and sign from one top", about: "A broad track climbs from the far end of the observatory car park." }
  - { name: Mulholland Drive overlook, aka: [Jerome C. Daniel Overlook], is: viewpoint, area: Hollywood, at: [34.1175, -118.3440], fame: 3, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "07:00-18:00", daylight: true,
      why: "Down on the Bowl and the freeway", about: "A small pull-in near the eastern end of the ridge road." }
  - { name: Sunset Strip, is: nightlife, area: West Hollywood, at: [34.0908, -118.3857], fame: 3, minutes: 90, tags: [nightlife, music], setting: mixed, price: 2, hours: "18:00-02:00", best: evening, kids: no,
      why: "Billboards and old rock clubs", about: "The Whisky a Go Go and the Roxy still put on bands most nights." }
  - { name: The Comedy Store, is: show, area: West Hollywood, at: [34.0951, -118.3740], fame: 3, minutes: 120, tags: [nightlife], setting: indoor, price: 3, hours: "19:30-01:00", best: evening, book: advised, kids: no,
      why: "Famous comics trying new material", about: "Three rooms run long bills for over-21s, with a two-drink minimum." }
  - { name: Abbot Kinney Boulevard, is: quarter, area: Venice, at: [33.9910, -118.4670], fame: 3, minutes: 55, tags: [shopping, food], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Beach cottages turned boutiques", about: "A mile of denim, coffee and murals runs inland from the sand." }
  - { name: Bradbury Building, is: landmark, area: Downtown, at: [34.0505, -118.2479], fame: 3, minutes: 15, tags: [architecture], setting: indoor, price: 0, hours: "Mo-Fr 09:00-17:00; Sa,Su 10:00-14:00",
      why: "The iron atrium from Blade Runner", about: "Visitors may stand in the skylit lobby of this 1893 office block." }
  - { name: Angels Flight, is: ride, area: Downtown, at: [34.0513, -118.2502], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 1, hours: "06:45-22:00", kids: great, everyDay: true,
      why: "A railway one block long", about: "Two orange cars first climbed Bunker Hill in 1901." }
  - { name: Olvera Street, aka: [El Pueblo de Los Angeles], is: quarter, area: Downtown, at: [34.0575, -118.2378], fame: 3, minutes: 45, tags: [history, shopping], setting: outdoor, price: 0, hours: "10:00-18:00",
      why: "Where the Mexican pueblo began", about: "A brick lane of stalls passes the Avila Adobe of 1818." }
  - { name: Union Station halls, is: landmark, area: Downtown, at: [34.0560, -118.2368], fame: 2, minutes: 20, tags: [architecture], setting: indoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "Mission style meets art deco", about: "The last of the great American terminals has leather armchairs and garden courts." }
  - { name: Little Tokyo, is: quarter, area: Downtown, at: [34.0490, -118.2400], fame: 3, minutes: 55, tags: [food, shopping, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Mochi shops and paper lanterns", about: "A few blocks have been Japanese since the 1880s, apart from the years of internment." }
  - { name: Arts District, is: quarter, area: Downtown, at: [34.0460, -118.2350], fame: 3, minutes: 65, tags: [art, shopping], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Murals, breweries and warehouses", about: "Start at the flour mill on East 3rd Street that houses Hauser & Wirth." }
  - { name: The Last Bookstore, is: shop, area: Downtown, at: [34.0477, -118.2497], fame: 3, minutes: 35, tags: [shopping, art], setting: indoor, price: 0, hours: "11:00-20:00",
      why: "A tunnel of books in an old bank", about: "The vaults upstairs hold the horror and crime shelves." }
  - { name: Norton Simon Museum, is: gallery, area: Pasadena, at: [34.1462, -118.1592], fame: 3, minutes: 100, tags: [art], setting: indoor, price: 2, hours: "Th-Mo 12:00-17:00; Jan 1 off", kids: dull,
      why: "Degas and Rembrandt without crowds", about: "A compact collection with Indian bronzes downstairs and a lily pond outside." }
  - { name: Hollyhock House, is: landmark, area: Griffith Park, at: [34.1000, -118.2945], fame: 3, minutes: 55, tags: [architecture], setting: mixed, price: 2, hours: "Th-Sa 11:00-16:00", book: advised, kids: dull,
      why: "Frank Lloyd Wright's first LA house", about: "An oil heiress's temple-like home stands in an olive grove above East Hollywood." }
  - { name: Petersen Automotive Museum, is: museum, area: Miracle Mile, at: [34.0623, -118.3612], fame: 3, minutes: 100, tags: [history, science], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "Film cars, hot rods and lowriders", about: "Three floors sit behind steel ribbons, with 250 more cars in the basement vault." }
  - { name: Melrose Avenue, is: quarter, area: West Hollywood, at: [34.0837, -118.3560], fame: 3, minutes: 65, tags: [shopping, art], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
      why: "Vintage clothes and trainer queues", about: "It is scrappy east of Fairfax and gets dearer as you go west." }
  - { name: Palisades Park, is: park, area: Santa Monica, at: [34.0170, -118.5015], fame: 3, minutes: 35, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-23:00", best: sunset, everyDay: true,
      why: "Palms along the edge of the bluff", about: "A ribbon of lawn beside Ocean Avenue looks up the coast to Malibu." }
  - { name: Greystone Mansion gardens, is: garden, area: Beverly Hills, at: [34.0920, -118.4017], fame: 2, minutes: 50, tags: [architecture, views], setting: outdoor, price: 0, hours: "10:00-17:00",
      why: "The one estate that lets you in", about: "The Dohenys' terraces are a public park, except when hired for filming." }
  - { name: Hammer Museum, is: gallery, area: Westwood, at: [34.0594, -118.4437], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 11:00-18:00", kids: dull,
      why: "What the city's artists are making now", about: "UCLA's gallery surrounds a courtyard with spinning chairs." }
  - { name: UCLA campus, aka: [Royce Hall], is: park, area: Westwood, at: [34.0728, -118.4422], fame: 2, minutes: 60, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7",
      why: "Lombard brick and a sculpture garden", about: "Works by Rodin and Moore stand under jacarandas north of the main quad." }
  - { name: MOCA Grand Avenue, aka: [Museum of Contemporary Art], is: gallery, area: Downtown, at: [34.0533, -118.2507], fame: 2, minutes: 55, tags: [art], setting: indoor, price: 0, hours: "We-Su 11:00-17:00", kids: dull,
      why: "Rothkos below street level", about: "Arata Isozaki's red sandstone museum rotates a strong post-war collection." }
  - { name: Los Angeles Central Library, is: landmark, area: Downtown, at: [34.0504, -118.2552], fame: 2, minutes: 35, tags: [architecture, art], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:30; Su 13:00-17:00",
      why: "A muralled rotunda under a pyramid", about: "The 1926 building has a globe chandelier and a fine children's room." }
  - { name: City Hall observation deck, aka: [Los Angeles City Hall], is: viewpoint, area: Downtown, at: [34.0537, -118.2428], fame: 2, minutes: 40, tags: [views, architecture], setting: mixed, price: 0, hours: "Mo-Fr 09:00-16:30",
      why: "A free view from the 27th floor", about: "Show photo ID at the Main Street door and change lifts on the way up." }
  - { name: Grammy Museum, is: museum, area: Downtown, at: [34.0447, -118.2652], fame: 2, minutes: 85, tags: [music], setting: indoor, price: 2, hours: "We-Mo 11:00-17:00", kids: great,
      why: "Stage outfits and drums you can play", about: "Four floors explain how records are written and made." }
  - { name: Dodger Stadium tour, aka: [Dodger Stadium], is: stadium, area: Downtown, at: [34.0739, -118.2400], fame: 3, minutes: 90, tags: [sport, views], setting: mixed, price: 3, hours: "10:00-14:30", book: required,
      why: "The dugout of a 1962 ballpark", about: "Guides go from the top deck to the field; games run from April to September." }
  - { name: Echo Park Lake, is: park, area: Downtown, at: [34.0728, -118.2606], fame: 2, minutes: 60, tags: [local-life, nature], setting: outdoor, price: 0, hours: "06:00-22:00", kids: great, everyDay: true,
      why: "Swan pedalos below the skyline", about: "Lotus beds flower at the north end in July." }
  - { name: Autry Museum of the American West, is: museum, area: Griffith Park, at: [34.1487, -118.2813], fame: 2, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-16:00",
      why: "The real West beside the screen one", about: "A singing cowboy founded this collection of Native art, saddles and film props." }
  - { name: Los Angeles Zoo, is: zoo, area: Griffith Park, at: [34.1485, -118.2840], fame: 2, minutes: 180, tags: [animals], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great, effort: moderate,
      why: "Chimps, gorillas and a reptile house", about: "The hilly city zoo helped to save the California condor." }
  - { name: Amoeba Music, is: shop, area: Hollywood, at: [34.1015, -118.3250], fame: 2, minutes: 45, tags: [music, shopping], setting: indoor, price: 0, hours: "11:00-20:00",
      why: "A supermarket of second-hand vinyl", about: "The independent record shop also hosts free gigs." }
  - { name: Hollywood Museum, is: museum, area: Hollywood, at: [34.1010, -118.3384], fame: 2, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "We-Su 10:00-17:00",
      why: "Max Factor's make-up rooms", about: "Cluttered floors of costumes end with Hannibal Lecter's cell in the basement." }
  - { name: New Beverly Cinema, is: show, area: Miracle Mile, at: [34.0763, -118.3458], fame: 2, minutes: 130, tags: [art, local-life], setting: indoor, price: 2, hours: "19:15-21:40", best: evening, book: advised, kids: dull,
      why: "Tarantino's cinema, always on film", about: "Old double bills are projected from prints, many of them his own." }
  - { name: Wi Spa, is: spa, area: Koreatown, at: [34.0610, -118.2830], fame: 2, minutes: 130, tags: [wellness, local-life], setting: indoor, price: 3, hours: "24/7", kids: dull,
      why: "A Korean bathhouse that never shuts", about: "Single-sex nude baths adjoin a clothed floor of salt and clay saunas." }
  - { name: Gamble House, is: landmark, area: Pasadena, at: [34.1516, -118.1608], fame: 2, minutes: 65, tags: [architecture], setting: indoor, price: 2, hours: "Th-Su 12:00-15:30", book: required, kids: dull,
      why: "A house joined like fine furniture", about: "Greene and Greene's 1908 bungalow is seen on guided tours." }
  - { name: Old Pasadena, is: quarter, area: Pasadena, at: [34.1458, -118.1505], fame: 2, minutes: 55, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Brick alleys on the Rose Parade route", about: "Colorado Boulevard's restored blocks lead towards a domed city hall." }
  - { name: Santa Monica Farmers Market, is: market, area: Santa Monica, at: [34.0168, -118.4980], fame: 2, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "We,Sa 08:00-13:00", best: morning,
      why: "Where the chefs buy their peaches", about: "Californian growers line Arizona Avenue twice a week." }
eateries:
  - { name: Musso & Frank Grill, area: Hollywood, at: [34.1018, -118.3354], cuisine: [american, steak], price: 4, serves: [dinner, drinks], hours: "Tu-Sa 17:00-23:00; Su 16:00-22:00", book: advised, kids: dull, why: "Martinis in red booths since 1919" }
  - { name: In-N-Out Burger on Sunset, area: Hollywood, at: [34.0982, -118.3417], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "10:30-01:00", kids: great, why: "California's own cheap burger" }
  - { name: Pink's Hot Dogs, area: West Hollywood, at: [34.0839, -118.3443], cuisine: [hot-dogs], price: 1, serves: [lunch, dinner], hours: "10:00-23:00", kids: great, why: "Chilli dogs at a 1939 stand" }
  - { name: Jitlada, area: Hollywood, at: [34.0984, -118.3040], cuisine: [thai], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-15:00,17:00-21:30", why: "Ferocious southern Thai curries" }
  - { name: Gracias Madre, area: West Hollywood, at: [34.0809, -118.3868], cuisine: [mexican, vegan], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-22:00", why: "Vegan Mexican under olive trees" }
  - { name: Canter's Deli, area: Miracle Mile, at: [34.0789, -118.3616], cuisine: [deli], price: 2, serves: [breakfast, lunch, dinner], hours: "07:00-23:00", why: "Pastrami and matzo ball soup" }
  - { name: République, area: Miracle Mile, at: [34.0642, -118.3437], cuisine: [french, bakery], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-14:00; Tu-Sa 08:00-14:00,17:30-22:00", why: "Pastries in a 1920s Gothic hall" }
  - { name: Philippe the Original, area: Downtown, at: [34.0597, -118.2370], cuisine: [sandwiches], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-22:00", why: "French dips and sawdust on the floor" }
  - { name: Langer's Delicatessen, area: Downtown, at: [34.0562, -118.2768], cuisine: [deli], price: 2, serves: [breakfast, lunch], hours: "Mo-Sa 08:00-16:00", why: "The number 19 on twice-baked rye" }
  - { name: Bestia, area: Downtown, at: [34.0338, -118.2292], cuisine: [italian], price: 4, serves: [dinner], hours: "17:00-23:00", book: required, kids: dull, why: "Loud, rich Italian in a warehouse" }
  - { name: Daikokuya, area: Downtown, at: [34.0500, -118.2401], cuisine: [ramen], price: 1, serves: [lunch, dinner], hours: "11:00-22:00", why: "Pork ramen under the yellow awning" }
  - { name: Guelaguetza, area: Koreatown, at: [34.0525, -118.3007], cuisine: [oaxacan], price: 2, serves: [lunch, dinner], hours: "Tu-Su 10:00-21:00", kids: great, why: "Black mole and live marimba" }
  - { name: Park's BBQ, area: Koreatown, at: [34.0540, -118.2920], cuisine: [korean], price: 4, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "Prime short rib grilled for you" }
  - { name: Holbox, area: Exposition Park, at: [34.0173, -118.2784], cuisine: [mexican, seafood], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-21:00", why: "Ceviche at a market counter" }
  - { name: The Apple Pan, area: Westwood, at: [34.0407, -118.4279], cuisine: [burgers], price: 1, serves: [lunch, dinner], hours: "Tu-Su 11:00-22:00", why: "Hickory burgers at a 1947 counter" }
  - { name: Nate 'n Al's, area: Beverly Hills, at: [34.0705, -118.4020], cuisine: [deli], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-20:00", why: "The agents' and old stars' deli" }
  - { name: Bay Cities Italian Deli, area: Santa Monica, at: [34.0180, -118.4892], cuisine: [sandwiches], price: 1, serves: [lunch], hours: "We-Su 09:00-18:00", why: "A Godmother to take to the beach" }
  - { name: The Lobster, area: Santa Monica, at: [34.0112, -118.4952], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-21:00", book: advised, why: "Shellfish above the pier's arch" }
  - { name: Gjelina, area: Venice, at: [33.9906, -118.4650], cuisine: [californian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:30", book: advised, why: "Charred vegetables and thin pizza" }
  - { name: Bob's Big Boy, area: Burbank, at: [34.1526, -118.3460], cuisine: [diner], price: 1, serves: [breakfast, lunch, dinner], hours: "06:00-24:00", kids: great, why: "A 1949 diner with Friday hot rods" }
  - { name: Pie 'n Burger, area: Pasadena, at: [34.1360, -118.1315], cuisine: [diner], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-20:00", why: "Exactly what the name says, since 1963" }
  - { name: Little Dom's, area: Griffith Park, at: [34.1108, -118.2873], cuisine: [italian], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:30-15:00,17:30-22:00", why: "Meatballs below the observatory" }
dayTrips:
  - { name: Disneyland Resort, at: [33.8100, -117.9190], by: car, minutes: 70, how: "Take I-5 to Anaheim, with a dated ticket and park reservation made beforehand.", about: "Walt Disney's first park, opened in 1955.",
      sights: [
        { name: Disneyland Park, aka: [Disneyland], is: theme-park, at: [33.8097, -117.9190], fame: 4, minutes: 450, tags: [adventure], setting: outdoor, price: 4, hours: "08:00-22:00", everyDay: true, book: required, kids: great, why: "The original castle and pirates", about: "Classic dark rides sit close beside the newer Star Wars land." },
        { name: Downtown Disney, is: quarter, at: [33.8090, -117.9235], fame: 2, minutes: 40, tags: [shopping, food], setting: outdoor, price: 0, hours: "08:00-24:00", everyDay: true, kids: great, why: "Supper and souvenirs outside the gate", about: "A pedestrian street that needs no park ticket." } ] }
  - { name: Malibu, at: [34.0300, -118.7500], by: car, minutes: 70, around: car, how: "Follow the Pacific Coast Highway, allowing for roadworks through the burnt eastern stretch.", about: "Coves and surf breaks below the Santa Monica Mountains.",
      sights: [
        { name: El Matador Beach, is: beach, at: [34.0381, -118.8747], fame: 3, minutes: 90, tags: [beach, views], setting: outdoor, price: 1, hours: "08:00-18:00", effort: moderate, why: "Sea stacks and caves at low tide", about: "Steep steps go down from a very small car park." },
        { name: Point Dume, is: hike, at: [34.0020, -118.8070], fame: 3, minutes: 70, tags: [views, animals], setting: outdoor, price: 0, hours: "07:00-18:00", why: "Sea lions, and grey whales in winter", about: "A sandy path climbs the headland at the end of Zuma Beach." },
        { name: Malibu Pier, is: landmark, at: [34.0370, -118.6765], fame: 3, minutes: 40, tags: [views, sport], setting: outdoor, price: 0, hours: "07:00-18:00", why: "A grandstand for Surfrider's waves", about: "Longboarders ride the point break just beside it.", daylight: true } ],
      eateries: [ { name: Malibu Seafood, at: [34.0338, -118.7350], cuisine: [seafood], price: 2, serves: [lunch], hours: "11:00-19:30", why: "A fishmonger's picnic tables" } ] }
  - { name: Long Beach, at: [33.7620, -118.1950], by: car, minutes: 60, how: "Drive down the 710, or ride the A Line from Downtown.", about: "The port city's waterfront.",
      sights: [
        { name: The Queen Mary, aka: [RMS Queen Mary], is: museum, at: [33.7527, -118.1903], fame: 3, minutes: 130, tags: [history, architecture], setting: mixed, price: 3, hours: "10:00-18:00", why: "A Cunard liner of 1936", about: "Art deco saloons, the bridge and the engine room are open to visitors." },
        { name: Aquarium of the Pacific, is: aquarium, at: [33.7620, -118.1970], fame: 3, minutes: 140, tags: [animals], setting: mixed, price: 3, hours: "09:00-18:00", kids: great, book: advised, why: "Sea otters and sharks to stroke", about: "Galleries run from Baja California to the Bering Sea." } ] }
