name: Hong Kong
aka: [Hongkong, HK, Xianggang]
depth: full
country: HK
region: asia
timeZone: Asia/Hong_Kong
at: [22.2976, 114.1722]
categories: [city]
tagline: Towers, ferries and green peaks
expect: >-
  Hong Kong is squeezed between a harbour and steep country parks, so a morning of markets and dim sum can end on a ridge or a beach.
  Transport is quick and cheap, while hotel rooms are small and dear. Expect stairs, crowds and shared tables.
  May to September is sticky and wet, typhoons can stop everything for a day, and many places shut for the first days of Lunar New Year.
highlights:
  - The tram up Victoria Peak at dusk
  - Crossing the harbour on the Star Ferry
  - Dim sum and roast goose
  - A cable car to the Big Buddha
  - Walking the Dragon's Back down to the sea
bestMonths: [3, 4, 10, 11, 12]
nights: [4, 6]
climate:
  highC: [19, 19, 22, 26, 29, 31, 32, 31, 31, 28, 25, 20]
  lowC: [15, 15, 18, 21, 25, 27, 27, 27, 26, 24, 20, 16]
  rainDays: [4, 6, 7, 9, 13, 18, 16, 15, 12, 5, 4, 3]
transport:
  mode: metro
  kmh: 28
  accessMinutes: 13
  advice: >-
    An Octopus card pays for the MTR, trams, buses, ferries and many small shops; the MTR also takes bank cards.
    Board trams at the back and pay on leaving. Buses serve the south side, and island ferries leave from the Central piers. Carry some cash for taxis and old cafés.
  links:
    - [Tsim Sha Tsui, Central, ferry, 25]
    - [Tsim Sha Tsui, Wan Chai, ferry, 25]
    - [West Kowloon, Central, metro, 30]
    - [The Peak, Central, tram, 35]
    - [The Peak, Sheung Wan, tram, 45]
    - [The Peak, Wan Chai, bus, 40]
    - [The Peak, Causeway Bay, bus, 50]
    - [The Peak, Tsim Sha Tsui, tram, 50]
    - [The Peak, West Kowloon, tram, 60]
    - [The Peak, Mong Kok, tram, 55]
    - [The Peak, Aberdeen, taxi, 30]
    - [Stanley, Central, bus, 45]
    - [Stanley, Causeway Bay, bus, 40]
    - [Stanley, Wan Chai, bus, 40]
    - [Stanley, Tsim Sha Tsui, bus, 60]
    - [Stanley, Aberdeen, bus, 30]
    - [Stanley, Shek O, taxi, 30]
    - [Shek O, Central, bus, 60]
    - [Shek O, Causeway Bay, bus, 50]
    - [Shek O, Wan Chai, bus, 55]
    - [Shek O, Tsim Sha Tsui, bus, 65]
    - [Shek O, Quarry Bay, bus, 40]
areas:
  - { name: Tsim Sha Tsui, aka: [TST, Kowloon], at: [22.2970, 114.1720], stay: true, about: "The tip of Kowloon, with museums, hotels at every price and the view of the island." }
  - { name: Central, aka: [SoHo, Admiralty], at: [22.2815, 114.1570], stay: true, about: "Banks on the flat and bars up the slope, tied together by footbridges." }
  - { name: Sheung Wan, aka: [Sai Ying Pun], at: [22.2860, 114.1490], stay: true, about: "Ladder streets of antique dealers, dried seafood and coffee shops." }
  - { name: Wan Chai, at: [22.2770, 114.1730], stay: true, about: "Street markets and old tenements behind the convention centre." }
  - { name: Causeway Bay, aka: [Happy Valley], at: [22.2795, 114.1850], stay: true, about: "The island's densest shopping, between a park and a racecourse." }
  - { name: Mong Kok, aka: [Yau Ma Tei, Jordan], at: [22.3160, 114.1700], stay: true, about: "Crowded blocks either side of Nathan Road where each street has one trade." }
  - { name: West Kowloon, at: [22.3015, 114.1590], about: "A reclaimed headland of new museums and lawns." }
  - { name: The Peak, at: [22.2712, 114.1500], about: "Cooler wooded heights above Central." }
  - { name: Sham Shui Po, at: [22.3310, 114.1620], about: "A working-class district of haberdashers and cheap snacks." }
  - { name: Wong Tai Sin, aka: [Diamond Hill, Kowloon City], at: [22.3390, 114.1970], about: "Temples and housing estates under Lion Rock." }
  - { name: Quarry Bay, aka: [Shau Kei Wan], at: [22.2840, 114.2170], about: "The residential east end of the tram line." }
  - { name: Aberdeen, at: [22.2470, 114.1620], about: "A fishing harbour on the south side." }
  - { name: Stanley, aka: [Repulse Bay], at: [22.2250, 114.2070], about: "Beaches and expensive flats along a winding coast road." }
  - { name: Shek O, at: [22.2340, 114.2470], about: "A hilly peninsula at the island's south-east corner." }
  - { name: Sha Tin, at: [22.3820, 114.1860], about: "A river-valley new town just beyond the Kowloon hills." }
  - { name: "Penny's Bay", at: [22.3130, 114.0430], about: "The corner of Lantau given over to Disney, with its own MTR branch." }
hubs:
  - { name: Hong Kong International Airport, aka: [Chek Lap Kok], is: airport, code: HKG, at: [22.3150, 113.9360], by: train, minutes: 45, how: "The Airport Express stops at Kowloon and Hong Kong stations; bus A21 runs down Nathan Road for far less." }
  - { name: Hong Kong West Kowloon station, is: station, at: [22.3040, 114.1650], by: metro, minutes: 20, how: "Austin MTR is next door. Allow an hour before a mainland train for both border checks." }
  - { name: Hong Kong-Macau Ferry Terminal, is: port, at: [22.2885, 114.1520], by: metro, minutes: 25, how: "The terminal is in the Shun Tak Centre, above Sheung Wan station." }
dishes:
  - { name: dim sum, for: meal, about: "Prawn dumplings, pork buns and rice rolls shared over tea, traditionally before mid-afternoon." }
  - { name: roast goose, for: meal, about: "Lacquered, fatty and chopped on the bone, with plum sauce." }
  - { name: wonton noodles, for: meal, about: "Springy egg noodles and prawn parcels in a broth of dried flounder." }
  - { name: claypot rice, for: meal, about: "A winter supper with cured sausage on top and a scorched crust beneath." }
  - { name: a pineapple bun, for: snack, about: "A sugar-crusted roll holding a slab of butter and no pineapple." }
  - { name: egg waffles, for: snack, diets: [vegetarian], about: "A hot sheet of batter bubbles in a paper bag." }
  - { name: milk tea, for: drink, diets: [vegetarian], about: "Ceylon tea brewed very strong through a cloth and softened with evaporated milk." }
sights:
  - { name: Victoria Peak, aka: [The Peak, Peak Tram, Peak Tower, Sky Terrace 428], is: viewpoint, area: The Peak, at: [22.2712, 114.1500], fame: 5, minutes: 90, tags: [views], setting: outdoor, price: 2, hours: "10:00-22:00", best: sunset, kids: great, book: advised,
      why: "Look down on the skyscrapers", about: "A funicular of 1888 climbs to a terrace above the harbour and Kowloon.", tip: "Sit on the right going up, and postpone it if cloud hides the summit." }
  - { name: Star Ferry, is: boat, area: Tsim Sha Tsui, at: [22.2937, 114.1686], fame: 5, minutes: 35, tags: [views, history, local-life], setting: mixed, price: 1, hours: "06:30-23:30", kids: great,
      why: "The harbour crossing for small change", about: "Green and white double-enders with reversible benches shuttle between Kowloon and Central." }
  - { name: Tsim Sha Tsui Promenade, aka: [Avenue of Stars], is: viewpoint, area: Tsim Sha Tsui, at: [22.2931, 114.1740], fame: 5, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The island skyline end to end", about: "A waterfront walk from the old railway clock tower past film stars' handprints and a bronze Bruce Lee." }
  - { name: Temple Street Night Market, aka: [Temple Street], is: market, area: Mong Kok, at: [22.3065, 114.1699], fame: 4, minutes: 65, tags: [shopping, food, nightlife], setting: outdoor, price: 0, hours: "17:00-23:00", best: evening,
      why: "Trinkets and fortune tellers", about: "Stalls and open-air seafood tables run north from Jordan to the Tin Hau temple." }
  - { name: Man Mo Temple, is: temple, area: Sheung Wan, at: [22.2840, 114.1502], fame: 4, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-18:00",
      why: "Incense coils smouldering overhead", about: "A dark hall of 1847 for the gods of literature and war." }
  - { name: Nan Lian Garden and Chi Lin Nunnery, aka: [Chi Lin Nunnery, Nan Lian Garden], is: garden, area: Wong Tai Sin, at: [22.3395, 114.2045], fame: 4, minutes: 90, tags: [architecture, nature, religion], setting: outdoor, price: 0, hours: "09:00-16:30",
      why: "Tang-style timber among tower blocks", about: "Clipped pines and a gold pavilion lead to cedar halls joined without nails." }
  - { name: Wong Tai Sin Temple, aka: [Sik Sik Yuen], is: temple, area: Wong Tai Sin, at: [22.3424, 114.1936], fame: 4, minutes: 55, tags: [religion, local-life], setting: outdoor, price: 0, hours: "07:30-16:30", best: morning,
      why: "Shake a stick to learn your luck", about: "The city's busiest Taoist shrine has an arcade of soothsayers and a garden behind." }
  - { name: M+, aka: [M Plus], is: gallery, area: West Kowloon, at: [22.3010, 114.1597], fame: 4, minutes: 150, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Fr 10:00-22:00",
      why: "Asian art and design since 1950", about: "The Sigg collection of Chinese art, a whole Tokyo sushi bar and a roof garden on the harbour." }
  - { name: Tai Kwun, aka: [Former Central Police Station], is: museum, area: Central, at: [22.2814, 114.1541], fame: 4, minutes: 80, tags: [history, art, architecture], setting: mixed, price: 0, hours: "11:00-19:00",
      why: "A colonial jail open to wander", about: "Police barracks, a court and cell blocks stand around two yards, with a new art gallery that shuts on Mondays." }
  - { name: Mid-Levels Escalator and SoHo, aka: [Central-Mid-Levels escalator], is: quarter, area: Central, at: [22.2835, 114.1548], fame: 4, minutes: 45, tags: [local-life, food], setting: mixed, price: 0, hours: "10:30-23:00",
      why: "Ride uphill past people's windows", about: "Some 800 metres of covered moving stairs, with restaurant streets at every landing.", tip: "It runs downhill until 10 in the morning; after that you walk back." }
  - { name: Hong Kong Tramways, aka: [Ding Ding], is: ride, area: Sheung Wan, at: [22.2873, 114.1504], fame: 4, minutes: 50, tags: [local-life, views], setting: mixed, price: 1, hours: "06:30-23:00", kids: great,
      why: "A front seat on a double-deck tram", about: "Narrow cars have rattled along the old shoreline since 1904.", tip: "Board at the Western Market terminus, where they start empty." }
  - { name: "Ladies' Market", aka: [Tung Choi Street], is: market, area: Mong Kok, at: [22.3190, 114.1707], fame: 4, minutes: 55, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "12:00-23:00",
      why: "Haggling in the thick of Mong Kok", about: "Several blocks of bags, toys and souvenirs, with curry fishball stands at the crossings." }
  - { name: Hong Kong Disneyland, is: theme-park, area: "Penny's Bay", at: [22.3130, 114.0433], fame: 4, minutes: 450, tags: [adventure], setting: outdoor, price: 4, hours: "Th-Tu 10:30-20:00", kids: great, book: required,
      why: "A Disney park small enough for a day", about: "Mystic Manor and a Frozen land set against the hills of Lantau.", tip: "The midweek closing day shifts with the season, so check the calendar when booking." }
  - { name: "Dragon's Back", is: hike, area: Shek O, at: [22.2272, 114.2397], fame: 4, minutes: 165, tags: [nature, views, adventure], setting: outdoor, price: 0, hours: "24/7", best: morning, effort: hard,
      why: "A ridge walk with sea on both sides", about: "About eight kilometres over Shek O Peak to the surf at Big Wave Bay, with no shade on top.", tip: "Take bus 9 from Shau Kei Wan and get off at To Tei Wan." }
  - { name: Hong Kong Palace Museum, is: museum, area: West Kowloon, at: [22.3018, 114.1553], fame: 4, minutes: 135, tags: [art, history], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00; Fr,Sa 10:00-20:00",
      why: "Loans from the Forbidden City", about: "Nine galleries of imperial porcelain, robes, clocks and scrolls." }
  - { name: Ocean Park, aka: [Ocean Park Hong Kong], is: theme-park, area: Aberdeen, at: [22.2467, 114.1757], fame: 3, minutes: 360, tags: [animals, adventure, views], setting: outdoor, price: 3, hours: "10:00-18:00", kids: great, book: advised,
      why: "Pandas and clifftop roller coasters", about: "Half zoo and half funfair, with a cable car along the coast between the two." }
  - { name: Lugard Road, aka: [Peak Circle Walk], is: hike, area: The Peak, at: [22.2718, 114.1493], fame: 3, minutes: 70, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A level path round the Peak", about: "A shaded 3.5-kilometre loop whose cliff-hung section has the best free view of the harbour." }
  - { name: Happy Valley Racecourse, is: stadium, area: Causeway Bay, at: [22.2727, 114.1806], fame: 3, minutes: 135, tags: [sport, nightlife, local-life], setting: outdoor, price: 1, hours: "We 18:00-23:00; Jul 16-Sep 8 off", best: evening, kids: no,
      why: "Floodlit racing ringed by flats", about: "Wednesday meetings come with a trackside beer garden and bands.", tip: "A few Wednesdays move to Sha Tin, so check the fixture list." }
  - { name: Hong Kong Park, is: park, area: Central, at: [22.2774, 114.1615], fame: 3, minutes: 65, tags: [nature, animals], setting: outdoor, price: 0, hours: "09:00-17:00", kids: great, effort: moderate,
      why: "A treetop aviary below the banks", about: "Former barracks land with terrapin ponds, a conservatory and a playground on several levels." }
  - { name: Hong Kong Museum of Art, is: gallery, area: Tsim Sha Tsui, at: [22.2935, 114.1720], fame: 3, minutes: 90, tags: [art, views], setting: indoor, price: 0, hours: "Fr-We 10:00-18:00",
      why: "Ink painting with harbour windows", about: "Wu Guanzhong's landscapes, Chinese antiquities and pictures of the early China trade." }
  - { name: Hong Kong Museum of History, is: museum, area: Tsim Sha Tsui, at: [22.3018, 114.1773], fame: 3, minutes: 90, tags: [history], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00",
      why: "The official story of the territory", about: "Rebuilt shopfronts and everyday objects trace the growth from fishing coast to port city." }
  - { name: Stanley Market and waterfront, aka: [Stanley Market], is: market, area: Stanley, at: [22.2190, 114.2128], fame: 3, minutes: 90, tags: [shopping, views], setting: mixed, price: 0, hours: "10:30-18:00",
      why: "Linen stalls and a seaside stroll", about: "Covered lanes open on to a promenade leading to Murray House and Blake Pier.", tip: "Ride upstairs on bus 6 from Exchange Square." }
  - { name: Repulse Bay, is: beach, area: Stanley, at: [22.2365, 114.1965], fame: 3, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Wide sand and giant sea goddesses", about: "A netted swimming beach with showers and a mosaic shrine at its eastern end." }
  - { name: Ten Thousand Buddhas Monastery, aka: [Man Fat Sze], is: temple, area: Sha Tin, at: [22.3875, 114.1848], fame: 3, minutes: 90, tags: [religion, art], setting: outdoor, price: 0, hours: "09:00-17:00", effort: hard,
      why: "430 steps lined with golden monks", about: "No two life-size figures on the climb are alike, and small Buddhas cover the hall at the top.", tip: "The path starts behind the government offices; the grand gate nearby is a cemetery." }
  - { name: Aqua Luna junk cruise, aka: [Aqua Luna], is: boat, area: Tsim Sha Tsui, at: [22.2930, 114.1697], fame: 3, minutes: 55, tags: [views], setting: outdoor, price: 3, hours: "17:15-18:20,19:15-20:20", best: sunset, book: advised,
      why: "A harbour turn under red sails", about: "A wooden replica junk motors round from the public pier with sofas on deck." }
  - { name: Lan Kwai Fong, aka: [LKF], is: nightlife, area: Central, at: [22.2809, 114.1556], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 2, hours: "18:00-02:00", best: evening, kids: no,
      why: "Drinks spilling down a steep lane", about: "An L-shaped street of bars that is quiet early in the week and jammed on Fridays." }
  - { name: Flower Market and Bird Garden, aka: [Flower Market Road, Yuen Po Street Bird Garden], is: market, area: Mong Kok, at: [22.3252, 114.1722], fame: 3, minutes: 50, tags: [local-life, nature], setting: outdoor, price: 0, hours: "09:00-19:00", best: morning,
      why: "Orchids and songbirds in bamboo cages", about: "A street of florists ends at a courtyard where old men air their birds." }
  - { name: Sham Shui Po street markets, aka: [Apliu Street], is: market, area: Sham Shui Po, at: [22.3302, 114.1622], fame: 3, minutes: 85, tags: [shopping, local-life, food], setting: outdoor, price: 0, hours: "12:00-20:00",
      why: "Cables, buttons and beads", about: "An electronics flea market runs parallel to streets of ribbon, leather and toys." }
  - { name: Kowloon Walled City Park, is: park, area: Wong Tai Sin, at: [22.3320, 114.1903], fame: 3, minutes: 60, tags: [history, nature], setting: outdoor, price: 0, hours: "06:30-23:00",
      why: "Where 33,000 lived in one block", about: "A classical garden and a bronze model mark the ungoverned enclave pulled down in 1994." }
  - { name: PMQ, is: shop, area: Sheung Wan, at: [22.2834, 114.1519], fame: 3, minutes: 45, tags: [shopping, art], setting: mixed, price: 0, hours: "12:00-19:00",
      why: "Designers in old police flats", about: "The married quarters of 1951 now hold small studios along open corridors." }
  - { name: Aberdeen Harbour, aka: [Aberdeen Promenade], is: boat, area: Aberdeen, at: [22.2477, 114.1540], fame: 3, minutes: 60, tags: [local-life, views], setting: outdoor, price: 2, hours: "09:00-17:30", kids: great,
      why: "A sampan among the trawlers", about: "Small boats from the promenade weave through houseboats and yachts in the typhoon shelter." }
  - { name: Statue Square and the HSBC Building, aka: [Statue Square], is: square, area: Central, at: [22.2809, 114.1597], fame: 3, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Foster, Pei and two bronze lions", about: "Rival bank towers overlook the old Supreme Court, and domestic workers picnic here on Sundays." }
  - { name: Hong Kong Science Museum, is: museum, area: Tsim Sha Tsui, at: [22.3010, 114.1776], fame: 2, minutes: 120, tags: [science], setting: indoor, price: 1, hours: "Fr-We 10:00-19:00", kids: great,
      why: "A four-storey ball run", about: "Hundreds of things to push and crank around the 22-metre Energy Machine." }
  - { name: Hong Kong Space Museum, is: museum, area: Tsim Sha Tsui, at: [22.2943, 114.1719], fame: 2, minutes: 75, tags: [science], setting: indoor, price: 1, hours: "Mo,We-Fr 13:00-21:00; Sa,Su 10:00-21:00", kids: great,
      why: "A planetarium in a tiled egg", about: "Two small halls of simulators and a dome cinema with English on headphones." }
  - { name: West Kowloon Art Park, is: park, area: West Kowloon, at: [22.3000, 114.1555], fame: 2, minutes: 45, tags: [views, nature], setting: outdoor, price: 0, hours: "06:00-23:00", best: sunset, kids: great,
      why: "Grass to lie on, facing west", about: "One of the few open lawns in town, with ships passing and Lantau behind." }
  - { name: Kowloon Park, is: park, area: Tsim Sha Tsui, at: [22.3008, 114.1702], fame: 2, minutes: 40, tags: [nature, animals], setting: outdoor, price: 0, hours: "05:00-24:00", kids: great,
      why: "Flamingos just off Nathan Road", about: "Banyans, a maze and statues of local comic heroes on an old army site." }
  - { name: The Peninsula afternoon tea, aka: [The Peninsula Hong Kong], is: activity, area: Tsim Sha Tsui, at: [22.2951, 114.1718], fame: 2, minutes: 100, tags: [food, history], setting: indoor, price: 4, hours: "14:00-18:00", kids: dull,
      why: "Scones with a string band", about: "The gilded lobby of the 1928 hotel serves tea on silver, generally after a queue." }
  - { name: Hong Kong Observation Wheel, is: ride, area: Central, at: [22.2853, 114.1617], fame: 2, minutes: 35, tags: [views], setting: mixed, price: 1, hours: "12:00-22:00", kids: great,
      why: "A cheap spin by the ferry piers", about: "Cooled gondolas rise 60 metres in front of the Central towers." }
  - { name: Hong Kong Maritime Museum, is: museum, area: Central, at: [22.2866, 114.1621], fame: 2, minutes: 75, tags: [history, science], setting: indoor, price: 1, hours: "10:00-17:30", kids: great,
      why: "Pirates, junks and container ships", about: "Models and a long painted scroll of a pirate war occupy Central Pier 8." }
  - { name: Graham Street Market, aka: [Graham Street], is: market, area: Central, at: [22.2838, 114.1536], fame: 2, minutes: 30, tags: [food, local-life], setting: outdoor, price: 0, hours: "08:00-18:00", best: morning,
      why: "Greens and tofu on a slope", about: "What remains of the oldest street market, a block from the restored Central Market hall." }
  - { name: Cat Street, aka: [Upper Lascar Row], is: market, area: Sheung Wan, at: [22.2849, 114.1496], fame: 2, minutes: 35, tags: [shopping, history], setting: outdoor, price: 0, hours: "Mo-Sa 11:00-18:00",
      why: "Mao badges and doubtful antiques", about: "A lane of curio stalls below the serious dealers of Hollywood Road." }
  - { name: Dried Seafood Street, is: quarter, area: Sheung Wan, at: [22.2877, 114.1460], fame: 2, minutes: 30, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 09:30-18:00",
      why: "Abalone and scallops in glass jars", about: "Wholesalers of banquet ingredients and herbal remedies line Des Voeux Road West." }
  - { name: Zoological and Botanical Gardens, aka: [Hong Kong Zoological and Botanical Gardens], is: garden, area: Central, at: [22.2778, 114.1564], fame: 2, minutes: 55, tags: [nature, animals], setting: outdoor, price: 0, hours: "06:00-19:00", kids: great, effort: moderate,
      why: "Gibbons whooping above Central", about: "Victorian terraces with a fountain and a small collection of apes and birds." }
  - { name: Flagstaff House Museum of Tea Ware, aka: [Flagstaff House], is: museum, area: Central, at: [22.2784, 114.1626], fame: 2, minutes: 35, tags: [art, history], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00", kids: dull,
      why: "Yixing teapots in the general's house", about: "The oldest Western building in the city, finished in 1846." }
  - { name: "St John's Cathedral", is: church, area: Central, at: [22.2788, 114.1597], fame: 1, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00; Su 15:30-17:30", kids: dull,
      why: "Ceiling fans over Anglican pews", about: "A plain Gothic church of 1849 on the only freehold plot in Hong Kong." }
  - { name: Blue House and old Wan Chai, aka: [Blue House], is: quarter, area: Wan Chai, at: [22.2740, 114.1742], fame: 2, minutes: 55, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A 1920s tenement still lived in", about: "Balconied houses on Stone Nullah Lane, between the Pak Tai temple and the toy shops of Tai Yuen Street." }
  - { name: Golden Bauhinia Square, is: square, area: Wan Chai, at: [22.2844, 114.1739], fame: 2, minutes: 30, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The scene of the 1997 handover", about: "Beijing's gilded flower stands on a harbour walk that runs back to Central." }
  - { name: Victoria Park, is: park, area: Causeway Bay, at: [22.2820, 114.1885], fame: 2, minutes: 40, tags: [local-life, sport], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Sword drills and model boats", about: "The island's largest town park belongs to pensioners early in the day." }
  - { name: Causeway Bay shops, aka: [Times Square], is: shop, area: Causeway Bay, at: [22.2783, 114.1822], fame: 2, minutes: 75, tags: [shopping], setting: indoor, price: 0, hours: "11:00-22:00",
      why: "Malls stacked a dozen floors high", about: "Times Square, Hysan Place and Sogo stand within a few packed crossings of each other." }
  - { name: Monster Building, aka: [Yick Cheong Building], is: landmark, area: Quarry Bay, at: [22.2842, 114.2123], fame: 2, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "09:00-18:00",
      why: "A cliff of 2,000 flats", about: "Five joined blocks of 1972 enclose narrow courtyards hung with washing.", tip: "These are homes, so keep quiet and obey the notices about photography." }
  - { name: Museum of Coastal Defence, aka: [Museum of the War of Resistance and Coastal Defence], is: museum, area: Quarry Bay, at: [22.2818, 114.2356], fame: 2, minutes: 90, tags: [history, views], setting: mixed, price: 0, hours: "Fr-We 10:00-17:00",
      why: "A fort on the harbour's narrows", about: "A British redoubt of 1887 with batteries and a torpedo station cut into the rock." }
  - { name: Shek O Beach, is: beach, area: Shek O, at: [22.2294, 114.2510], fame: 2, minutes: 100, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A village beach at the road's end", about: "Soft sand next to painted lanes and a rocky headland." }
  - { name: Goldfish Market, is: market, area: Mong Kok, at: [22.3228, 114.1697], fame: 2, minutes: 25, tags: [local-life, animals], setting: outdoor, price: 0, hours: "11:00-21:00",
      why: "Walls of fish in plastic bags", about: "Aquarium shops on the north end of Tung Choi Street sell good luck for small flats." }
  - { name: Yau Ma Tei Tin Hau Temple, is: temple, area: Mong Kok, at: [22.3099, 114.1707], fame: 2, minutes: 25, tags: [religion, history], setting: mixed, price: 0, hours: "08:00-17:00",
      why: "A sailors' shrine stranded inland", about: "Five halls behind a banyan square, close to the jade sellers and the old police station." }
  - { name: "Ned Kelly's Last Stand", is: nightlife, area: Tsim Sha Tsui, at: [22.2966, 114.1711], fame: 1, minutes: 90, tags: [music, nightlife], setting: indoor, price: 2, hours: "20:30-24:00", best: evening, kids: no,
      why: "Dixieland jazz since 1972", about: "A house band squeezes on to a corner stage in an Australian pub on Ashley Road." }
  - { name: Hong Kong Heritage Museum, is: museum, area: Sha Tin, at: [22.3772, 114.1852], fame: 2, minutes: 110, tags: [history, music, art], setting: indoor, price: 0, hours: "We-Mo 10:00-18:00",
      why: "Cantonese opera and Cantopop", about: "Galleries on local stage, film and martial-arts fiction, with a play zone for small children." }
  - { name: Che Kung Temple, aka: [Che Kung Miu], is: temple, area: Sha Tin, at: [22.3735, 114.1828], fame: 1, minutes: 25, tags: [religion], setting: mixed, price: 0, hours: "08:00-18:00",
      why: "Spin a brass fan to turn your luck", about: "A giant statue honours a Song general credited with ending a plague." }
  - { name: Heritage of Mei Ho House, aka: [Mei Ho House], is: museum, area: Sham Shui Po, at: [22.3345, 114.1635], fame: 1, minutes: 45, tags: [history, local-life], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00",
      why: "How public housing began", about: "The last block built for victims of the 1953 squatter fire shows its tiny rooms." }
  - { name: Lei Cheng Uk Han Tomb Museum, is: museum, area: Sham Shui Po, at: [22.3381, 114.1600], fame: 1, minutes: 25, tags: [history], setting: indoor, price: 0, hours: "Fr-We 10:00-18:00", kids: dull,
      why: "A brick tomb nearly 2,000 years old", about: "Builders levelling a hill in 1955 found this vault, now seen through glass." }
  - { name: Dr Sun Yat-sen Museum, aka: [Kom Tong Hall], is: museum, area: Sheung Wan, at: [22.2820, 114.1508], fame: 1, minutes: 45, tags: [history, architecture], setting: indoor, price: 0, hours: "Fr-We 10:00-18:00", kids: dull, effort: moderate,
      why: "A revolutionary's student years", about: "An Edwardian mansion with teak stairs tells how Hong Kong shaped the founder of the Chinese republic." }
  - { name: Noonday Gun, is: landmark, area: Causeway Bay, at: [22.2826, 114.1837], fame: 1, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "11:45-12:20",
      why: "One shot, daily, on the stroke of 12", about: "Jardines still fires the naval gun that Noël Coward put in a song.", tip: "Reach it by the tunnel from the car park under the World Trade Centre." }
  - { name: Chun Yeung Street Market, aka: [Chun Yeung Street], is: market, area: Quarry Bay, at: [22.2912, 114.1975], fame: 1, minutes: 30, tags: [local-life, food], setting: outdoor, price: 0, hours: "08:00-19:00", best: morning,
      why: "Trams nosing between the stalls", about: "North Point's Fujianese food street has the rails running down its middle." }
eateries:
  - { name: Luk Yu Tea House, area: Central, at: [22.2822, 114.1554], cuisine: [cantonese, dim-sum], price: 3, serves: [breakfast, lunch, dinner], hours: "07:00-21:30", why: "Old-style dim sum in wooden booths" }
  - { name: "Maxim's Palace City Hall", area: Central, at: [22.2822, 114.1618], cuisine: [dim-sum], price: 2, serves: [lunch], hours: "11:00-15:00", kids: great, why: "Dumpling trolleys under chandeliers" }
  - { name: Yat Lok, area: Central, at: [22.2825, 114.1553], cuisine: [cantonese], price: 2, serves: [lunch], hours: "Th-Tu 10:30-17:00", why: "A goose leg on noodles, elbows in" }
  - { name: Yung Kee, area: Central, at: [22.2816, 114.1557], cuisine: [cantonese], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", book: advised, why: "Charcoal goose and century eggs" }
  - { name: Tsim Chai Kee, area: Central, at: [22.2829, 114.1545], cuisine: [noodles, cantonese], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", why: "Wontons as big as golf balls" }
  - { name: Lan Fong Yuen, area: Central, at: [22.2827, 114.1538], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], hours: "Mo-Sa 07:30-18:00", why: "Milk tea and pork-chop buns" }
  - { name: LockCha Tea House, area: Central, at: [22.2781, 114.1624], cuisine: [dim-sum], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "We-Mo 11:00-20:00", why: "Meatless dim sum in Hong Kong Park" }
  - { name: Kau Kee, area: Sheung Wan, at: [22.2842, 114.1525], cuisine: [noodles], price: 1, serves: [lunch, dinner], hours: "Mo-Sa 12:30-22:00", why: "Beef brisket in clear soup", tip: "Bring cash and expect to share a table." }
  - { name: "Kam's Roast Goose", area: Wan Chai, at: [22.2777, 114.1753], cuisine: [cantonese], price: 2, serves: [lunch, dinner], hours: "11:30-21:30", why: "Third-generation roast meats" }
  - { name: Fook Lam Moon, area: Wan Chai, at: [22.2769, 114.1706], cuisine: [cantonese, dim-sum], price: 4, serves: [lunch, dinner], hours: "11:30-15:00,18:00-22:30", book: advised, why: "Crisp chicken where tycoons lunch" }
  - { name: Ho Hung Kee, area: Causeway Bay, at: [22.2798, 114.1838], cuisine: [cantonese, noodles], price: 2, serves: [lunch, dinner], hours: "11:30-22:00", why: "Congee and beef noodles in Hysan Place" }
  - { name: The Peak Lookout, area: The Peak, at: [22.2709, 114.1493], cuisine: [international], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", kids: great, why: "A terrace at the old sedan-chair shed" }
  - { name: Australia Dairy Company, area: Mong Kok, at: [22.3046, 114.1705], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], hours: "Fr-We 07:30-22:00", why: "Scrambled eggs at great speed" }
  - { name: Mak Man Kee, area: Mong Kok, at: [22.3047, 114.1706], cuisine: [noodles], price: 1, serves: [lunch, dinner], hours: "12:00-23:00", why: "Duck-egg noodles on Parkes Street" }
  - { name: Kam Wah Café, area: Mong Kok, at: [22.3223, 114.1697], cuisine: [cafe, bakery], price: 1, serves: [breakfast, snack], hours: "07:00-21:00", why: "Pineapple buns hot from the oven" }
  - { name: Hing Kee, area: Mong Kok, at: [22.3113, 114.1703], cuisine: [cantonese], price: 1, serves: [dinner], hours: "18:00-23:30", why: "Claypots and oyster fritters" }
  - { name: Tim Ho Wan Sham Shui Po, area: Sham Shui Po, at: [22.3290, 114.1663], cuisine: [dim-sum], price: 1, serves: [lunch, dinner], hours: "10:00-21:00", why: "Baked barbecue-pork buns" }
  - { name: Spring Deer, area: Tsim Sha Tsui, at: [22.2972, 114.1748], cuisine: [pekingese], price: 3, serves: [lunch, dinner], hours: "12:00-14:30,18:00-22:00", book: advised, why: "Peking duck carved by veteran waiters" }
  - { name: Woodlands, area: Tsim Sha Tsui, at: [22.2978, 114.1765], cuisine: [south-indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-15:30,18:30-22:00", why: "Dosas and thalis in Wing On Plaza" }
  - { name: Chi Lin Vegetarian, area: Wong Tai Sin, at: [22.3392, 114.2057], cuisine: [chinese], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-15:00,18:00-20:30", why: "Mushroom dishes behind a waterfall" }
  - { name: Islam Food, area: Wong Tai Sin, at: [22.3287, 114.1914], cuisine: [chinese], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:30-22:00", why: "Juicy beef cakes in Kowloon City" }
dayTrips:
  - { name: Lantau, aka: [Ngong Ping, Lantau Island], at: [22.2560, 113.9030], by: cable-car, minutes: 90,
      how: "Take the MTR to Tung Chung, then the Ngong Ping 360 cable car, booked ahead, or bus 23.", about: "The largest island has a mountain monastery and a fishing village on stilts.",
      sights: [
        { name: Tian Tan Buddha, aka: [Big Buddha], is: landmark, at: [22.2540, 113.9050], fame: 5, minutes: 60, tags: [religion, views], setting: outdoor, price: 0, hours: "10:00-17:30", effort: moderate, kids: great,
          why: "268 steps to a bronze giant", about: "A seated figure 34 metres high that faces north over the hills." },
        { name: Po Lin Monastery, is: temple, at: [22.2555, 113.9080], fame: 4, minutes: 40, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-17:30",
          why: "Dragon pillars and roaming cattle", about: "Three monks began it as a hut in 1906, and it now runs to several painted halls." },
        { name: Tai O, is: quarter, at: [22.2540, 113.8625], fame: 4, minutes: 100, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", best: afternoon, daylight: true,
          why: "Tin houses over a tidal creek", about: "Tanka families dry fish and shrimp paste along the walkways, 20 minutes away on bus 21." } ],
      eateries: [ { name: Po Lin Vegetarian Kitchen, at: [22.2558, 113.9075], cuisine: [chinese], price: 2, serves: [lunch], diets: [vegetarian], hours: "11:30-16:30", why: "The monastery's set lunch" } ] }
  - { name: Macau, aka: [Macao], at: [22.1935, 113.5398], by: ferry, minutes: 120,
      how: "Fast ferries from Sheung Wan take an hour to the Outer Harbour. You need your passport.", about: "Four centuries of Portuguese streets and churches, surrounded by casinos.",
      sights: [
        { name: "Ruins of St Paul's", is: ruins, at: [22.1975, 113.5409], fame: 4, minutes: 35, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "A Jesuit façade with no church", about: "Japanese and Chinese masons carved the front that survived the fire of 1835." },
        { name: Senado Square, aka: [Largo do Senado], is: square, at: [22.1936, 113.5398], fame: 4, minutes: 45, tags: [architecture, food], setting: outdoor, price: 0, hours: "24/7",
          why: "Wave-patterned cobbles and egg tarts", about: "Arcaded civic buildings lead to the yellow church of St Dominic." },
        { name: Monte Fort, aka: [Fortaleza do Monte], is: castle, at: [22.1971, 113.5422], fame: 3, minutes: 40, tags: [history, views], setting: outdoor, price: 0, hours: "07:00-19:00", effort: moderate,
          why: "Cannon aimed at the Grand Lisboa", about: "The hilltop battery that drove off the Dutch in 1622." },
        { name: A-Ma Temple, is: temple, at: [22.1862, 113.5313], fame: 3, minutes: 35, tags: [religion, history], setting: outdoor, price: 0, hours: "08:00-18:00",
          why: "The shrine that gave Macau its name", about: "Small pavilions to the sea goddess climb among inscribed boulders." } ],
      eateries: [ { name: A Lorcha, at: [22.1873, 113.5316], cuisine: [macanese, portuguese], price: 3, serves: [lunch, dinner], hours: "We-Mo 12:30-15:00,18:30-22:00", book: advised, why: "African chicken and baked duck rice" } ] }
  - { name: Lamma Island, at: [22.2170, 114.1200], by: ferry, minutes: 60, around: ferry,
      how: "Sail from Central Pier 4 to Yung Shue Wan, walk across and return from Sok Kwu Wan.", about: "A car-free island with a paved path between two seafood villages.",
      sights: [
        { name: Yung Shue Wan, is: quarter, at: [22.2265, 114.1115], fame: 3, minutes: 45, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7", best: morning, daylight: true,
          why: "A main street two bicycles wide", about: "Grocers, cafés and a Tin Hau temple serve fishermen and commuters who prefer it slow." },
        { name: Hung Shing Yeh Beach, is: beach, at: [22.2187, 114.1197], fame: 3, minutes: 70, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
          why: "A swim in sight of three chimneys", about: "Clean sand with showers and shade, oddly close to the power station." },
        { name: Lamma Family Trail, is: hike, at: [22.2120, 114.1235], fame: 3, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "Over the hill to the fish farms", about: "A concrete path passes lookout pavilions and wartime caves on the way to Sok Kwu Wan." } ],
      eateries: [ { name: Rainbow Seafood, at: [22.2050, 114.1312], cuisine: [seafood, cantonese], price: 3, serves: [lunch, dinner], hours: "11:00-21:00", why: "Pick from the tanks at Sok Kwu Wan" } ] }
