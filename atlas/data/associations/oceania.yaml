# Model-written: what each guide, or the region that it is the gateway to, brings to mind.
# Help me choose matches moods against these and shows them after "Think", so each is a noun phrase.
sydney: >-
  the Opera House, the Harbour Bridge, Bondi, ocean pools, harbour ferries, coastal walks, the Blue
  Mountains, lifeguards, barbies on the beach, a city beach, flat whites, Finding Nemo, New Year
  fireworks, shrimp on the barbie, Christmas on the beach
melbourne: >-
  laneways, flat whites, baristas, the MCG, Ashes Tests, the Boxing Day Test, Aussie rules, the
  Australian Open, the Great Ocean Road, the Yarra Valley, avocado toast
cairns: >-
  the Great Barrier Reef, the Daintree, crocodiles, cassowaries, clownfish, Finding Nemo,
  liveaboards, Aboriginal culture, didgeridoos, Port Douglas, the biggest reef
hobart: >-
  Tasmania, MONA, Tasmanian devils, Cradle Mountain, the Overland Track, Wineglass Bay, convict
  history, the cleanest air, oysters, the southern lights
adelaide: >-
  the Barossa, shiraz, cellar doors, Kangaroo Island, the Fringe, the Ghan, opals, shark cages
brisbane: Bluey, Steve Irwin, Australia Zoo, Noosa, the Sunshine Coast
gold-coast: Surfers Paradise, Byron Bay, schoolies, lifeguards, water slides
perth: Rottnest, Margaret River, Ningaloo, wildflowers, the Pinnacles, a city beach
canberra: Parliament House, the War Memorial, a planned city, a capital built from scratch
auckland: >-
  the City of Sails, Waiheke, the Bay of Islands, Hobbiton, the Shire, glow-worms, the All Blacks,
  black beaches
rotorua: >-
  bubbling mud, sulphur, the smell of eggs, steaming ground, hangi, Hobbiton, the Shire, round
  doors, glow-worms, zorbing, Tongariro, Mordor, mountain bikes, kiwi birds, tree ferns, hobbit
  holes, war dances
queenstown: >-
  Milford Sound, Fiordland, Wanaka, the Southern Alps, the Great Walks, canyon swings, pinot noir,
  Frodo, Gandalf, lupins, sheep stations, trout rivers, fly fishing, heli-skiing, the South Island
christchurch: Mount Cook, Tekapo, the TranzAlpine, Kaikōura, lupins, the South Island, campervans
wellington: >-
  Wētā Workshop, flat whites, wind, Marlborough, sauvignon blanc, craft breweries, kiwi birds
tahiti: >-
  Bora Bora, Moorea, black pearls, Gauguin, vanilla, outrigger canoes, flower garlands, Moana, the
  Bounty, glass floors, stingrays, tattoos, a ladder into the sea, huts over the water, breakfast by
  canoe
nadi: >-
  kava, bula, the Yasawas, soft corals, Cloudbreak, kids' clubs, Cast Away, thatched bures, private
  islands
rarotonga: >-
  Aitutaki, island time, scooters, church singing, flower garlands, outrigger canoes, empty beaches
apia: beach fales, To Sua, fire knife dances, tattoos, Robert Louis Stevenson, Moana
